import {
  execFileSync,
  spawn,
  type ChildProcessWithoutNullStreams,
} from 'node:child_process';
import {once} from 'node:events';
import {setTimeout} from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;
const STARTUP_TIMEOUT_MS = 20_000;

/**
 * A root shell in its own network, mount, host name and process namespaces,
 * without an uplink. The shell reads its commands from standard input, so the
 * kernel removes it and all its programs when the test process ends.
 */
export class NetworkNamespace {
  private readonly shell: ChildProcessWithoutNullStreams;
  private output = '';

  private constructor() {
    this.shell = spawn('unshare', [
      '--net',
      '--mount',
      '--uts',
      '--pid',
      '--fork',
      '--kill-child',
      'sh',
    ]);
    for (const stream of [this.shell.stdout, this.shell.stderr]) {
      stream.on('data', data => (this.output += data));
    }
  }

  static async create(): Promise<NetworkNamespace> {
    const namespace = new NetworkNamespace();
    const {shell} = namespace;
    // Until the shell answers, `pid` may still be in this computer's own network.
    shell.stdin.write('echo started\n');
    const hasStarted = await Promise.race([
      once(shell.stdout, 'data').then(() => true),
      once(shell, 'close').then(() => false),
    ]);
    if (!hasStarted) {
      throw new Error(
        `unshare failed; the test needs root. ${namespace.output}`,
      );
    }
    return namespace;
  }

  get pid(): string {
    return String(this.shell.pid);
  }

  /** Runs a program in this network and returns its standard output. */
  runProgram(...command: string[]): string {
    return execFileSync(
      'nsenter',
      ['--net', '--target', this.pid, ...command],
      {encoding: 'utf8'},
    );
  }

  configureNetwork(...ipCommands: string[]) {
    ipCommands.forEach(command => this.runProgram('ip', ...command.split(' ')));
  }

  startScript(script: string) {
    this.shell.stdin.write(`(\nset -e\n${script}\n) </dev/null &\n`);
  }

  async waitUntilListening(port: number) {
    const deadlineMs = Date.now() + STARTUP_TIMEOUT_MS;
    while (this.runProgram('ss', '-Hlntu', `sport = :${port}`) === '') {
      if (Date.now() > deadlineMs) {
        throw new Error(
          `Nothing listens on port ${port}. Output:\n${this.output}`,
        );
      }
      await setTimeout(POLL_INTERVAL_MS);
    }
  }

  close() {
    this.shell.stdin.end();
  }
}
