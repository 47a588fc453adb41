import {useEffect, useState} from 'react';
import {useServices} from '../../helpers/services';

export const useIsOnline = (): boolean => {
  const {network} = useServices();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => {
    const readIsOnline = async () => setIsOnline(await network.isOnline());
    readIsOnline();
    return network.onChange(readIsOnline);
  }, [network]);
  return isOnline;
};
