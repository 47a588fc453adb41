import type {Unsubscribe} from './Unsubscribe';

export interface MdnsService {
  /** Such as `_rtsp._tcp`. */
  type: string;
  name: string;
  hostname: string | null;
  ips: string[];
  txt: Record<string, string>;
}

export interface MdnsBrowser {
  browse(
    types: readonly string[],
    onService: (service: MdnsService) => void,
    onError: (error: Error) => void,
  ): Unsubscribe;
}
