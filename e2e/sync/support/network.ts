import { CallFailure, type HttpRequest, type Transport } from '@/src/services/transport';
import type { Dairy } from './server';

export type Reply = Awaited<ReturnType<Transport>>;
/** Stands between a phone and the server. `deliver` hands the request over, as often as it is called. */
export type Weather = (request: HttpRequest, deliver: () => Promise<Reply>) => Promise<Reply>;

export const clear: Weather = (_, deliver) => deliver();
export const offline: Weather = () => Promise.reject(new CallFailure('offline'));
export const timingOut: Weather = () => Promise.reject(new CallFailure('timeout'));
export const loginPage: Weather = async () => ({ status: 200, body: '<html><h1>Log in to the Wi-Fi</h1></html>' });
export const losingReplies: Weather = async (request, deliver) => {
  await deliver();
  return timingOut(request, deliver);
};

export function refusing(status: number): Weather {
  return async () => ({ status, body: { error: { code: 'refused', message: `Refused with ${status}.` } } });
}

/** `weather` for the requests to one path, and a clear line for the rest. */
export function on(path: string, weather: Weather): Weather {
  return (request, deliver) => (new URL(request.url).pathname === path ? weather : clear)(request, deliver);
}

/** The server answers, and the reply is held back until `release`. */
export function holdingReplies() {
  let release!: () => void;
  let arrive!: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  const arrived = new Promise<void>((resolve) => (arrive = resolve));
  const weather: Weather = async (_, deliver) => {
    const reply = await deliver();
    arrive();
    await released;
    return reply;
  };
  return { weather, arrived, release };
}

/** One phone's line to the server. */
export class Network {
  weather = clear;
  readonly requests: HttpRequest[] = [];

  constructor(private readonly dairy: Pick<Dairy, 'answer'>) {}

  readonly transport: Transport = (request) => {
    this.requests.push(request);
    return this.weather(request, () => this.dairy.answer(request));
  };

  /** The writes of each push so far. */
  get pushes(): any[][] {
    return this.requests.filter(({ url }) => url.endsWith('/sync/push')).map(({ body }: any) => body.writes);
  }
}
