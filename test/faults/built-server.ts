import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/** One process of the production build, which can be ended and started again. */
export class BuiltServer {
  /** Undefined while it is not running. */
  url: string | undefined;
  /** The `msg` of each line that it has logged. */
  readonly said: string[] = [];
  private child: ChildProcess | undefined;

  constructor(
    private readonly entry: string,
    private readonly env: Record<string, string>,
  ) {}

  start() {
    const child = spawn(process.execPath, [this.entry], {
      env: this.env as NodeJS.ProcessEnv,
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    this.child = child;
    return new Promise((resolve, reject) => {
      createInterface(child.stdout).on('line', (line) => {
        const { msg, port } = JSON.parse(line);
        this.said.push(msg);
        if (msg === 'Listening') resolve((this.url = `http://127.0.0.1:${port}`));
      });
      child.on('exit', (code) => {
        this.url = this.child = undefined;
        reject(new Error(`The server exited with code ${code} before it listened.`));
      });
    });
  }

  /** Gives the exit code. */
  async end(signal: NodeJS.Signals) {
    if (!this.child?.kill(signal)) return undefined;
    const [code] = await once(this.child, 'close');
    return code;
  }
}
