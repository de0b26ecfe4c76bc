import type {APIRequestContext} from '@playwright/test';
import {API_URL} from './environment';

/** Calls `/api/v1` with one bearer token. A response that is not 2xx fails the test. */
export class ApiClient {
  constructor(
    private readonly request: APIRequestContext,
    readonly bearerToken?: string,
    private readonly serverUrl = API_URL,
  ) {}

  get<Result>(path: string): Promise<Result> {
    return this.sendRequest('GET', path);
  }

  post<Result>(path: string, body: object = {}): Promise<Result> {
    return this.sendRequest('POST', path, body);
  }

  async sendRequest<Result>(
    method: string,
    path: string,
    body?: object,
  ): Promise<Result> {
    const response = await this.request.fetch(
      `${this.serverUrl}/api/v1${path}`,
      {
        method,
        data: body,
        headers: this.bearerToken
          ? {Authorization: `Bearer ${this.bearerToken}`}
          : undefined,
        failOnStatusCode: true,
      },
    );
    return JSON.parse((await response.text()) || 'null');
  }
}
