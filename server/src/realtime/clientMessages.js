import * as z from 'zod';

const clientMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('auth'), token: z.string() }),
  z.object({
    type: z.literal(['subscribe', 'unsubscribe']),
    questionId: z.string(),
  }),
  // Phones cannot send protocol-level pings, so the app checks liveness with this.
  z.object({ type: z.literal('ping') }),
]);

/** Returns the parsed message, or `{ type: 'invalid' }`. */
export function parseClientMessage(data) {
  try {
    return clientMessageSchema.parse(JSON.parse(data));
  } catch {
    return { type: 'invalid' };
  }
}
