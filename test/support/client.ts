import { describeRequest, errorReply } from '@sikka/contract/endpoint';
import assert from 'node:assert/strict';

function formOf({ bytes, name }) {
  const form = new FormData();
  form.append('file', new Blob([bytes]), name);
  return form;
}

/** Calls a running server over HTTP, as a guest or with a user's tokens. */
export function clientOf(url, signIn = {}) {
  /** Any request at all. Gives the raw response. */
  const fetchPath = (method, path, body) =>
    fetch(url + path, {
      method,
      headers: {
        ...(client.accessToken && { Authorization: `Bearer ${client.accessToken}` }),
        ...(body && !(body instanceof FormData) && { 'Content-Type': 'application/json' }),
      },
      body: body instanceof FormData ? body : JSON.stringify(body),
    });

  /** An upload's input has `file: {bytes, name}`. */
  function send(endpoint, input = {}) {
    const request = describeRequest(endpoint, input);
    const body = endpoint.upload && input.file ? formOf(input.file) : request.body;
    return fetchPath(endpoint.method, request.url, body);
  }

  const client = {
    ...signIn,
    fetch: fetchPath,
    send,

    /** The reply of a call that must succeed, and hold exactly what the contract describes. */
    async call(endpoint, input) {
      const response = await send(endpoint, input);
      const text = await response.text();
      assert.ok(response.ok, `${endpoint.method} ${endpoint.path}: ${response.status} ${text}`);
      if (!endpoint.reply) return text;
      const reply = JSON.parse(text);
      assert.deepEqual(reply, JSON.parse(JSON.stringify(endpoint.reply.parse(reply))));
      return reply;
    },

    /** `{status, code, message, fields}` of a call that must be refused. */
    async refusal(endpoint, input) {
      const response = await send(endpoint, input);
      assert.ok(!response.ok, `${endpoint.method} ${endpoint.path} was not refused`);
      return { status: response.status, ...errorReply.parse(await response.json()).error };
    },
  };
  return client;
}
