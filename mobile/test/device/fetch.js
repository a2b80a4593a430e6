// The native half of expo/fetch, as Android has it. Its JavaScript runs unchanged.
import { connect } from './http';

const { SharedObject } = globalThis.expo;

class NativeResponse extends SharedObject {
  queued = [];

  get status() {
    return this.reply.statusCode;
  }

  get _rawHeaders() {
    return Object.entries(this.reply.headers);
  }

  receive(reply) {
    this.reply = reply;
    const tell = (...event) => this.streaming && this.emit(...event);
    reply.on('data', (chunk) => {
      if (!this.streaming) this.queued.push(chunk);
      tell('didReceiveResponseData', new Uint8Array(chunk));
    });
    reply.on('end', () => tell('didComplete'));
    // A cut that comes before the first read is told to nobody.
    reply.on('error', ({ message }) => tell('didFailWithError', message));
    this.closed = new Promise((resolve) => reply.on('close', resolve));
    this.closed.then(() => this.emit('readyForJSFinalization'));
  }

  async startStreaming() {
    const queued = new Uint8Array(Buffer.concat(this.queued));
    if (this.reply.readableEnded) return queued;
    if (this.reply.destroyed) return null;
    this.streaming = true;
    this.emit('didReceiveResponseData', queued);
    return null;
  }

  async text() {
    await this.closed;
    return Buffer.concat(this.queued).toString();
  }
}

class NativeRequest {
  cancelled = new AbortController();

  constructor(response) {
    this.response = response;
  }

  async start(url, { method, headers }, body) {
    const { signal } = this.cancelled;
    this.response.receive(
      await connect({ url, method, body, signal, headers: Object.fromEntries(headers) }),
    );
  }

  cancel() {
    this.cancelled.abort();
  }
}

export const ExpoFetchModule = { NativeRequest, NativeResponse };
