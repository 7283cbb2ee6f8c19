export interface BinaryRequest {
  method: 'GET' | 'POST';
  url: string;
  headers: Record<string, string>;
  body?: Uint8Array;
  signal: AbortSignal;
}

export interface BinaryResponse {
  status: number;
  /** Header names are lower case. */
  headers: Record<string, string>;
  body: Uint8Array;
}

/** HTTP with binary bodies, held in memory so that no plaintext reaches disk. */
export interface FileTransfer {
  /** Resolves for every status; rejects if aborted or no response arrives. */
  sendRequest(request: BinaryRequest): Promise<BinaryResponse>;
}
