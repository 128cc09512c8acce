// The native half of Expo's `fetch`, over Node's HTTP client. The JavaScript half is the real one.
import { once } from 'node:events';
import { request, type ClientRequest, type IncomingMessage } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { Platform } from 'react-native';

const { SharedObject } = globalThis.expo;

export const pendingRequests = new Set<ClientRequest>();

class NativeResponse extends SharedObject {
  message: IncomingMessage;

  get status() {
    return this.message.statusCode;
  }

  get _rawHeaders() {
    return Object.entries(this.message.headers);
  }

  async readBody(): Promise<Buffer> {
    try {
      return await buffer(this.message);
    } catch (error) {
      // ExpoFetchModule.kt waits only for a completed body; the Swift module also for an error.
      if (Platform.OS === 'android') return new Promise(() => {});
      throw error;
    }
  }

  async arrayBuffer() {
    return Uint8Array.from(await this.readBody()).buffer;
  }

  async text() {
    return (await this.readBody()).toString();
  }
}

class NativeRequest extends SharedObject {
  clientRequest?: ClientRequest;

  constructor(private response: NativeResponse) {
    super();
  }

  async start(url: string, { method, headers }, body: Uint8Array | null) {
    const options = { method, headers: Object.fromEntries(headers), agent: false };
    this.clientRequest = request(url, options);
    // The native clients always send this header, whereas Node omits it for DELETE.
    if (body) this.clientRequest.setHeader('content-length', body.byteLength);
    this.clientRequest.end(body);
    pendingRequests.add(this.clientRequest);
    this.clientRequest.on('close', () => pendingRequests.delete(this.clientRequest));
    [this.response.message] = await once(this.clientRequest, 'response');
  }

  cancel() {
    this.clientRequest?.destroy();
  }
}

export const ExpoFetchModule = { NativeRequest, NativeResponse };
