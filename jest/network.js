// The phone's side of the network: axios's own fetch adapter, with faults put in front of it.
import { AxiosError, getAdapter } from 'axios';

export const faults = {
  none: send => send(),
  lostRequest: () => Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK)),
  lostAnswer: send => send().then(faults.lostRequest),
  serverError: async () => ({ status: 503, headers: {}, data: '{"code":"unavailable","message":"Sorry."}' }),
  errorAfterCommit: send => send().then(() => ({ status: 502, headers: {}, data: '<h1>Bad Gateway</h1>' })),
  portalPage: async () => ({ status: 200, headers: {}, data: '<h1>Sign in to this Wi-Fi</h1>' }),
};

export class Network {
  online = true;
  inFlight = 0;
  /** What reached the server, as `{ name: 'POST /messages', body, status }`. */
  delivered = [];
  /** Chooses the fault, if any, for a request's name. */
  faultFor = () => undefined;

  failOnce(start, fault) {
    const others = this.faultFor;
    let waiting = true;
    this.faultFor = name => {
      if (!waiting || !name.startsWith(start)) return others(name);
      waiting = false;
      return fault;
    };
  }

  sent(start) {
    return this.delivered.filter(({ name }) => name.startsWith(start));
  }

  request(config) {
    const name = `${config.method.toUpperCase()} ${config.url}`;
    const send = async () => {
      this.inFlight++;
      const response = await getAdapter('fetch', config)(config).finally(() => this.inFlight--);
      this.delivered.push({ name, body: config.data && JSON.parse(config.data), status: response.status });
      return response;
    };
    return ((this.online ? this.faultFor(name) : faults.lostRequest) ?? faults.none)(send);
  }
}
