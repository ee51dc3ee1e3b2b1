import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { assertProperties } from '../../test/support/assertions.js';
import { parseSettings } from './settings.js';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://db.example.org/lamplike',
  SMTP_URL: 'smtps://user:password@mail.example.org',
  MAIL_FROM: 'hello@example.org',
  AI_BASE_URL: 'https://model.example.org/v1',
  AI_MODEL: 'model',
};

describe('parseSettings', () => {
  it('applies the documented defaults', () => {
    assertProperties(parseSettings(REQUIRED_SETTINGS), {
      DATABASE_POOL_SIZE: 10,
      DATABASE_TIMEOUT_SECONDS: 5,
      AI_DELAY_MINUTES: 10,
      AI_CONCURRENCY: 4,
      AI_TIMEOUT_SECONDS: 180,
      AI_SEND_PHOTOS: false,
      HOST: '127.0.0.1',
      PORT: 4000,
      TRUST_PROXY: 0,
      RATE_LIMIT_SCALE: 1,
      LOG_LEVEL: 'info',
    });
  });

  it('names every missing setting at once', () => {
    assert.throws(
      () => parseSettings({}),
      /DATABASE_URL.*SMTP_URL.*MAIL_FROM.*AI_BASE_URL.*AI_MODEL/s,
    );
  });

  for (const [name, value, expected] of [
    ['AI_DELAY_MINUTES', '1', 1],
    ['AI_DELAY_MINUTES', ' 60\r', 60],
    ['AI_SEND_PHOTOS', 'false', false],
    ['PORT', '', 4000],
  ]) {
    it(`reads ${name}=${JSON.stringify(value)}`, () => {
      assert.equal(
        parseSettings({ ...REQUIRED_SETTINGS, [name]: value })[name],
        expected,
      );
    });
  }

  for (const [name, value] of [
    ['DATABASE_URL', 'lamplike'],
    ['MAIL_FROM', 'Lamplike'],
    ['CONTACT_EMAIL', 'example.org'],
    ['AI_DELAY_MINUTES', '0'],
    ['AI_DELAY_MINUTES', '61'],
    ['AI_BASE_URL', 'model.example.org:8000'],
    ['AI_SEND_PHOTOS', 'maybe'],
    ['TRUST_PROXY', 'true'],
    ['RATE_LIMIT_SCALE', '0'],
    ['LOG_LEVEL', 'verbose'],
  ]) {
    it(`rejects ${name}=${value}`, () => {
      assert.throws(
        () => parseSettings({ ...REQUIRED_SETTINGS, [name]: value }),
        new RegExp(`${name}: `),
      );
    });
  }

  it('accepts a DATABASE_URL with a role and a Unix socket', () => {
    const DATABASE_URL = 'postgresql://app@/lamplike?host=/run/postgresql';
    assertProperties(parseSettings({ ...REQUIRED_SETTINGS, DATABASE_URL }), {
      DATABASE_URL,
    });
  });

  it('does not quote an invalid value, which may hold a password', () => {
    assert.throws(
      () =>
        parseSettings({
          ...REQUIRED_SETTINGS,
          SMTP_URL: 'user:secret@mail.example.org',
        }),
      error => !error.message.includes('secret'),
    );
  });
});
