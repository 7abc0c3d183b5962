import { EventEmitter } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';

/** An HTTP client that is independent of the globals that the presets replace. */
export async function sendRequest(url, { body = undefined, ...options } = {}) {
  const response = await new Promise((resolve, reject) => {
    const outgoing = request(url, { ...options, agent: false }, resolve).on('error', reject);
    if (body) outgoing.setHeader('content-length', Buffer.byteLength(body));
    outgoing.end(body);
  });
  return { status: response.statusCode, headers: response.headers, body: await text(response) };
}

const events = new EventEmitter().setMaxListeners(0);
let lastRequestId = 0;

/** The native module behind React Native's XMLHttpRequest. It supports text responses only. */
export const nativeNetworking = {
  addListener(eventName, listener) {
    events.on(eventName, listener);
    return { remove: () => events.off(eventName, listener) };
  },
  abortRequest() {},
  async sendRequest(method, _name, url, headers, body, _type, _progress, _timeout, onStart) {
    const requestId = ++lastRequestId;
    onStart(requestId);
    try {
      const response = await sendRequest(url, { method, headers, body });
      events.emit('didReceiveNetworkResponse', [requestId, response.status, response.headers, url]);
      events.emit('didReceiveNetworkData', [requestId, response.body]);
      events.emit('didCompleteNetworkResponse', [requestId]);
    } catch (error) {
      events.emit('didCompleteNetworkResponse', [requestId, error.message]);
    }
  },
};

/** Prevents responses from running app code after Jest has torn down the environment. */
export function dropPendingResponses() {
  events.removeAllListeners();
}

/** The native implementation of expo-file-system's multipart upload. */
export async function uploadMultipart(url, file, { httpMethod, headers, fieldName, mimeType }) {
  const boundary = 'test-boundary';
  const partHeaders = [
    `Content-Disposition: form-data; name="${fieldName}"; filename="${file.name}"`,
    `Content-Type: ${mimeType}`,
  ];
  return sendRequest(url, {
    method: httpMethod,
    headers: { ...headers, 'content-type': `multipart/form-data; boundary=${boundary}` },
    body: Buffer.concat([
      Buffer.from(`--${boundary}\r\n${partHeaders.join('\r\n')}\r\n\r\n`),
      Buffer.from(await file.bytes()),
      Buffer.from(`\r\n--${boundary}--\r\n`),
    ]),
  });
}
