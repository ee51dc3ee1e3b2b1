import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  getNicknameKey,
  hasInvisibleCharacters,
  isReservedNickname,
} from './nickname.js';

describe('getNicknameKey', () => {
  for (const [difference, first, second] of [
    ['case', 'Mina', 'mINA'],
    ['character width', 'Mina', 'Ｍｉｎａ'],
    ['Unicode composition', '한글', '한글'.normalize('NFD')],
    ['runs of spaces', 'Mina Kim', 'Mina \u3000\u00A0Kim'],
    ['the sharp s', 'Straße', 'STRASSE'],
    ['the final sigma', 'οδος', 'οδοσ'],
    ['emoji presentation', 'Mina ❤', 'Mina ❤\uFE0F'],
  ]) {
    it(`ignores ${difference}`, () => {
      assert.equal(getNicknameKey(first), getNicknameKey(second));
    });
  }

  it('distinguishes accents', () => {
    assert.notEqual(getNicknameKey('René'), getNicknameKey('Rene'));
  });
});

describe('hasInvisibleCharacters', () => {
  for (const [name, nickname] of [
    ['a tab', 'Mi\tna'],
    ['a zero-width space', 'Mi\u200Bna'],
    ['a joiner between letters', 'Mi\u200Dna'],
    ['a direction override', 'Mi\u202Ena'],
    ['a Hangul filler', 'Mi\u3164na'],
  ]) {
    it(`detects ${name}`, () => assert.ok(hasInvisibleCharacters(nickname)));
  }

  it('allows the joiners and selectors inside emoji', () => {
    assert.ok(!hasInvisibleCharacters('👩🏽‍🔬 ❤️'));
  });
});

describe('isReservedNickname', () => {
  for (const nickname of [
    'ai GUIDE',
    'ＡＩguide',
    'AI길잡이',
    'AI 向导',
    'former  member',
    '탈퇴한 회원',
    '已注销成员',
  ]) {
    it(`reserves "${nickname}"`, () => assert.ok(isReservedNickname(nickname)));
  }

  it('allows a nickname that only contains a reserved one', () => {
    assert.ok(!isReservedNickname('Thai guide'));
  });
});
