import { assertStatus } from '../../support/assertions.js';
import {
  createLamp,
  createMember,
  createMembers,
  createQuestion,
  createReply,
} from '../../support/factories.js';
import { grantLumens } from '../../support/lumens.js';
import { createModerator, createReport } from '../../support/moderation.js';
import { createPhoto } from '../../support/photos.js';
import { createAiReply } from '../../support/threads.js';

// The maximum length, with no space to wrap at.
export const GUIDE_NICKNAME = 'Electromagnetism2000';
export const OWN_QUESTION_TITLE = 'Why does ice float on water?';

export const ANALOGY = {
  analogyLead: 'a garden hose with a nozzle on the end',
  body: 'See https://example.org/electricity/voltage-current-and-resistance',
  pairs: [{ idea: 'electromotive force', familiar: 'water pressure' }],
  analogyLimit: 'A cut hose leaks. A cut wire just stops.',
};

/** Returns a moderator who has content on every screen and in every list. */
export async function createCommunity(server) {
  const [viewer, guide, [asker, blockedMember]] = await Promise.all([
    createModerator(server),
    createMember(server, { nickname: GUIDE_NICKNAME }),
    createMembers(server, 2),
  ]);

  const photo = await createPhoto(asker);
  const question = await createQuestion(asker, {
    familiarWith: ['gardening', 'cycling'],
    photoUrls: [photo.url],
  });
  await createAiReply(server, question);
  const analogy = await createReply(guide, question, ANALOGY);
  const ownReply = await createReply(viewer, question, {
    analogyLead: 'a bicycle chain',
    replyToId: analogy.id,
  });
  await createReply(asker, question);
  await createReply(blockedMember, question);
  await createLamp(asker, ownReply);
  for (const giver of [viewer, asker, blockedMember]) {
    await createLamp(giver, analogy);
  }

  await createQuestion(viewer, { title: OWN_QUESTION_TITLE });
  await grantLumens(server, viewer, 300);
  await createReport(asker, 'reply', analogy);
  assertStatus(await viewer.put(`/me/blocks/${blockedMember.id}`), 204);
  return viewer;
}
