import assert from 'node:assert/strict';
import {test} from 'node:test';
import {isLocalOnly, linkStatus} from '../../rules/intake';
import {ageRangeText} from '../../rules/pool';
import {photoKeysOf} from '../../rules/relations';

test('a link ends at its expiry, at its count, or when revoked', () => {
  const expiresAt = '2024-03-01T10:00:00.000Z';
  const link = {expiresAt, maxImages: 2, usedCount: 1, status: 'active'};
  const end = Date.parse(expiresAt);
  assert.equal(linkStatus(link, end - 1), 'active');
  assert.equal(linkStatus(link, end), 'expired');
  assert.equal(linkStatus({...link, usedCount: 2}, end - 1), 'exhausted');
  assert.equal(linkStatus({...link, usedCount: 2}, end), 'expired');
  assert.equal(linkStatus({...link, status: 'revoked'}, end - 1), 'revoked');
});

test('only an address of the device itself is local', () => {
  for (const host of ['127.0.0.1:4680', 'LocalHost', '[::1]:80', '0.0.0.0']) {
    assert.ok(isLocalOnly(`http://${host}/i/x`), host);
  }
  for (const host of ['palms.example', 'localhost.example', '192.168.1.4']) {
    assert.ok(!isLocalOnly(`https://${host}/i/x`), host);
  }
});

test('the pool shows ages in five-year ranges', () => {
  assert.deepEqual([0, 24, 25, 29].map(ageRangeText), [
    '0–4',
    '20–24',
    '25–29',
    '25–29',
  ]);
});

test('a submission holds its photo only while it is pending', () => {
  const keys = status =>
    photoKeysOf({
      kind: 'submission',
      fields: {status, storageKey: 'k'},
      conflicts: [],
    });
  assert.deepEqual(['pending', 'accepted', 'rejected'].map(keys), [
    ['k'],
    [],
    [],
  ]);
});
