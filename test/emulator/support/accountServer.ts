import express from 'express';
import { randomUUID } from 'node:crypto';
import { auth, firestore } from '../../../dev/account/emulatorAdmin';
import { HOST, PORTS } from '../../../dev/addresses';
import { listen } from '../../../dev/listen';
import { createAccountApp } from '../../../functions/src/account/app';
import { SEND_LIMITS } from '../../../functions/src/account/sendLimits';

export const MAIL = {
  url: `smtp://${HOST}:${PORTS.smtp}`,
  from: 'Goldrung <codes@goldrung.test>',
  requireTLS: false,
};

/** The real account function with its real limits. A key of its own keeps its counts apart. */
export async function startAccountServer(overrides = {}) {
  const clock = { now: Date.now() };
  const tools = {
    auth,
    firestore,
    mail: MAIL,
    codeKey: randomUUID(),
    sendLimits: SEND_LIMITS,
    requestsPerMinute: 1000,
    now: () => clock.now,
    ...overrides,
  };
  const server = await listen(
    express().use(express.json()).use('/account', createAccountApp(tools)),
  );

  async function post(path, input, headers = {}) {
    const response = await fetch(`${server.url}/account${path}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', ...headers },
      body: JSON.stringify(input),
    });
    return {
      status: response.status,
      retryAfter: response.headers.get('Retry-After'),
      ...(await response.json()),
    };
  }
  return { ...server, clock, tools, post };
}
