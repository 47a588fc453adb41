/**
 * Browsed through the operating system, camera types first. iOS refuses a type
 * that is missing from `NSBonjourServices` in Info.plist.
 */
export const mdnsServiceTypes = [
  '_rtsp._tcp',
  '_axis-video._tcp',
  '_CGI._tcp',
  '_psia._tcp',
  '_arlo-video._tcp',
  '_hap._tcp',
  '_miio._udp',
  '_http._tcp',
  '_googlecast._tcp',
  '_airplay._tcp',
  '_raop._tcp',
  '_companion-link._tcp',
  '_ipp._tcp',
  '_spotify-connect._tcp',
  '_amzn-wplay._tcp',
  '_esphomelib._tcp',
] as const;
