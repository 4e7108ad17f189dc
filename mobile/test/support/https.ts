// A phone's way to a server behind an HTTPS proxy. Above the native networking module, all is the app's own transport,
// axios, and React Native's XMLHttpRequest. Import this before the app, since axios looks for that as it loads.
import { once } from 'node:events';
import { request as plainRequest } from 'node:http';
import { createServer, request } from 'node:https';
import { text } from 'node:stream/consumers';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import XMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';
import { generate } from 'selfsigned';

globalThis.XMLHttpRequest = XMLHttpRequest;

const { cert, private: key } = generate([{ name: 'commonName', value: 'dairy' }], {
  keySize: 2048,
  algorithm: 'sha256',
  extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
});

export const link = { isUp: true, trustsCertificate: true };

async function send(id, { method, url, headers, data }) {
  const emit = (event, ...values) => DeviceEventEmitter.emit(event, [id, ...values]);
  try {
    if (!link.isUp) throw new Error('No signal.');
    const call = request(url, { method, headers, agent: false, ca: link.trustsCertificate ? cert : undefined });
    const [reply] = await once(call.end(data.base64 ? Buffer.from(data.base64, 'base64') : data.string), 'response');
    emit('didReceiveNetworkResponse', reply.statusCode, reply.headers, url);
    emit('didReceiveNetworkData', await text(reply));
    emit('didCompleteNetworkResponse', null);
  } catch (error) {
    emit('didCompleteNetworkResponse', error.message);
  }
}

let lastId = 0;
const nativeSide = {
  android(method, url, id, pairs, data) {
    const headers = Object.fromEntries(pairs.filter(([name]) => name !== 'content-encoding'));
    setTimeout(send, 0, id, { method, url, headers, data });
  },
  ios(query, tellId) {
    tellId(++lastId);
    setTimeout(send, 0, lastId, query);
  },
};
NativeModules.Networking.sendRequest.mockImplementation(nativeSide[Platform.OS]);

/** Passes requests on as Caddy does, and notes them. */
export async function startProxy(upstream) {
  const seen = [];
  const proxy = createServer({ cert, key }, (incoming, outgoing) => {
    const { method, url, headers } = incoming;
    seen.push({ url, headers });
    const forwarded = { ...headers, 'x-forwarded-for': '127.0.0.1', 'x-forwarded-proto': 'https' };
    const passed = plainRequest(upstream + url, { method, headers: forwarded, agent: false }, (reply) =>
      reply.pipe(outgoing.writeHead(reply.statusCode, reply.headers)),
    );
    incoming.pipe(passed.on('error', () => outgoing.destroy()));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  return { address: `https://127.0.0.1:${proxy.address().port}`, seen, stop: () => proxy.close() };
}
