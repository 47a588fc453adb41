export interface LanDevice {
  ip: string;
  hostname: string;
  /** Looked up on PATH. */
  programs: string[];
  /** Runs as root with an empty, private /run as its working directory. */
  script: string;
  /** Listening once the device has started. */
  port: number;
}

const createAvahiScript = (hasDbus: boolean) => `
printf '[server]\\nuse-ipv6=no\\nenable-dbus=${hasDbus ? 'yes' : 'no'}\\n' > avahi.conf
avahi-daemon --file=/run/avahi.conf --no-drop-root --no-chroot --no-rlimits --daemonize`;

export const devices = {
  camera: {
    ip: '192.168.88.20',
    hostname: 'unit-20',
    programs: ['mediamtx'],
    script: `
echo 'rtspAddress: :554' > mediamtx.yml
mediamtx mediamtx.yml`,
    port: 554,
  },
  printer: {
    ip: '192.168.88.30',
    hostname: 'study',
    programs: ['avahi-daemon'],
    script: `
mount -t tmpfs none /etc/avahi/services
echo '<service-group><name>Study LaserJet</name><service>
<type>_ipp._tcp</type><port>631</port></service></service-group>' > /etc/avahi/services/ipp.service
${createAvahiScript(false)}`,
    port: 5353,
  },
  mediaServer: {
    ip: '192.168.88.40',
    hostname: 'unit-40',
    programs: ['minidlnad'],
    script: `
mkdir media
printf 'friendly_name=Holiday films\\nmedia_dir=/run/media\\ndb_dir=/run/db\\nlog_dir=/run\\n' > minidlna.conf
minidlnad -S -f /run/minidlna.conf -P /run/minidlna.pid`,
    port: 8200,
  },
  computer: {
    ip: '192.168.88.50',
    hostname: 'unit-50',
    programs: ['wsdd'],
    script: 'wsdd --ipv4only --interface eth0',
    port: 5357,
  },
  speaker: {
    ip: '192.168.88.60',
    hostname: 'unit-60',
    programs: ['dbus-daemon', 'avahi-daemon', 'shairport-sync'],
    script: `
mkdir dbus
dbus-daemon --system --fork
${createAvahiScript(true)}
shairport-sync --use-stderr --name=Kitchen --port=7000 --output=dummy`,
    port: 7000,
  },
} satisfies Record<string, LanDevice>;
