import type { SessionFailureCause } from '../image-segmenter';
import { READY_RESPONSE_ID, type PageCall, type PageResponse, type PageResults } from './protocol';

const RESPONSE_TIMEOUT_MILLISECONDS = 60_000;

export class SessionError extends Error {
  readonly failureCause: SessionFailureCause;

  constructor(failureCause: SessionFailureCause) {
    super(`The segmentation session ended with the cause "${failureCause}"`);
    this.failureCause = failureCause;
  }
}

/** The side of a connection that the hosting view uses. */
export interface HostedPage {
  /** Unique for each page. A view whose renderer has terminated cannot be reused. */
  id: number;
  html: string;
  /** Registers the function that posts a message to the page. */
  setMessageSender: (sendMessage: (message: string) => void) => void;
  receiveMessage: (message: string) => void;
  reportTermination: () => void;
}

export interface PageConnection extends HostedPage {
  waitUntilReady: () => Promise<unknown>;
  /** Await each request before the next. */
  sendRequest: <Call extends PageCall>(call: Call) => Promise<PageResults[Call['method']]>;
  /** Rejects the pending request and every later one. */
  close: (cause: SessionFailureCause) => void;
}

let lastPageId = 0;

export function createPageConnection(html: string): PageConnection {
  let sendMessage: ((message: string) => void) | undefined;
  let expectedId = READY_RESPONSE_ID;
  let pendingRequest:
    { resolve: (result: unknown) => void; reject: (error: Error) => void } | undefined;
  let closeError: SessionError | undefined;

  function close(cause: SessionFailureCause): void {
    closeError ??= new SessionError(cause);
    pendingRequest?.reject(closeError);
  }

  async function waitForResponse(requestMessage?: string): Promise<unknown> {
    if (closeError) throw closeError;
    const timer = setTimeout(() => close('timeout'), RESPONSE_TIMEOUT_MILLISECONDS);
    return new Promise((resolve, reject) => {
      pendingRequest = { resolve, reject };
      if (requestMessage !== undefined) sendMessage?.(requestMessage);
    }).finally(() => clearTimeout(timer));
  }

  lastPageId += 1;
  return {
    id: lastPageId,
    html,
    setMessageSender(messageSender) {
      sendMessage = messageSender;
    },
    receiveMessage(message) {
      const response = JSON.parse(message) as PageResponse;
      if (response.id !== expectedId) return;
      if ('error' in response) pendingRequest?.reject(new Error(response.error));
      else pendingRequest?.resolve(response.result);
    },
    reportTermination: () => close('rendererTerminated'),
    waitUntilReady: () => waitForResponse(),
    sendRequest<Call extends PageCall>(call: Call) {
      expectedId += 1;
      const message = JSON.stringify({ id: expectedId, ...call });
      return waitForResponse(message) as Promise<PageResults[Call['method']]>;
    },
    close,
  };
}
