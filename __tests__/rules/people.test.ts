import fc from 'fast-check';
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {ageInput, clientForm, clientTyping} from '../../rules/forms';
import {
  dialString,
  nationalNumber,
  phoneDigits,
  phoneSchema,
} from '../../rules/phone';
import {searchKey, searchTerms} from '../../rules/search';
import {parseNumber} from '../../rules/text';

const finds = (query, name, phone = null) =>
  searchTerms(query).every(forms =>
    forms.some(form => searchKey(name, phone).includes(form)),
  );
const phoneProblem = phone =>
  phoneSchema.safeParse(phone).error?.issues[0].message;

test('phones are valid with the separators and marks that people paste', () => {
  for (const [phone, digits] of [
    ['+91 98765 43210', '919876543210'],
    ['(022) 2345-6789', '02223456789'],
    ['(+91) 98765‑43210', '919876543210'],
    ['\u202a+919812345678\u202c', '919812345678'],
    ['＋９１\u00a0９８１２３ ４５６７８', '919812345678'],
    ['९८१२३ ४५६७८', '9812345678'],
    ['022/2345.6789', '02223456789'],
    ['', ''],
  ]) {
    assert.equal(phoneSchema.parse(phone), phone);
    assert.equal(phoneDigits(phone), digits);
  }
});

test('a wrong phone names its fault', () => {
  assert.equal(phoneProblem('123456'), 'Phone must have 7 to 15 digits.');
  assert.equal(
    phoneProblem('1234567890123456'),
    'Phone must have 7 to 15 digits.',
  );
  for (const phone of ['98765x43210', '98+76543210', 'call me', '+']) {
    assert.match(phoneProblem(phone), /only digits/);
  }
});

test('the digits of every numbering system read as their values', () => {
  const decimal = Intl.supportedValuesOf('numberingSystem')
    .map(numberingSystem =>
      new Intl.NumberFormat('en', {numberingSystem, useGrouping: false}).format(
        9876543210,
      ),
    )
    .filter(text => /^\p{Nd}+$/u.test(text));
  assert.ok(decimal.length > 60);
  for (const text of decimal) {
    assert.equal(phoneDigits(text), '9876543210', text);
    assert.equal(parseNumber(text), 9876543210, text);
  }
});

test('every way of writing a number has one national form', () => {
  for (const phone of [
    '+91 98123 45678',
    '098123 45678',
    '0091 98123 45678',
    '919812345678',
    '+91 (0) 98123 45678',
    '9812345678',
  ]) {
    assert.equal(nationalNumber(phone), '9812345678', phone);
  }
  assert.equal(nationalNumber('9123456789'), '9123456789');
  assert.equal(nationalNumber('+971 50 123 4567'), '501234567');
  assert.equal(dialString('+९१ ९८१२३-४५६७८'), '+919812345678');
  assert.equal(dialString('(022) 2345-6789'), '02223456789');
});

test('search finds a number in any form', () => {
  for (const [query, phone] of [
    ['98765', '+91 98765 43210'],
    ['98 76', '+919876012345'],
    ['098123 45678', '+91 98123 45678'],
    ['+91 98123 45678', '098123 45678'],
    ['+91 9', '098123 45678'],
    ['९८१२३', '+91 98123 45678'],
    ['asha 45678', '+91 98123 45678'],
  ]) {
    assert.ok(finds(query, 'Asha', phone), query);
  }
  assert.ok(!finds('098123 45679', 'Asha', '+91 98123 45678'));
});

test('search ignores case, accents and word order, and keeps vowel signs', () => {
  assert.ok(finds('sarma', 'Śarmā'));
  assert.ok(finds('ÉMILE', 'Émile'));
  assert.ok(finds('rao  asha ', 'Asha Rao'));
  assert.ok(finds("d'souza", 'D’Souza'));
  assert.ok(finds('सुनील', 'सुनील वर्मा'));
  assert.ok(!finds('सुनील', 'सोनल'));
  for (const query of ['zzz', '%', '_', '+', '-']) {
    assert.ok(!finds(query, 'Asha Rao', '+91 98765 43210'), query);
  }
});

test('any name finds itself', () => {
  fc.assert(
    fc.property(
      fc.string({unit: 'grapheme'}),
      name => /\d/.test(phoneDigits(name)) || finds(name, name),
    ),
    {seed: 1, numRuns: 500},
  );
});

test('an age reads as people say it', () => {
  for (const text of [
    '28',
    'at 28',
    'About 28',
    '~28',
    '28 years old',
    ' २८ ',
    '28yrs',
  ]) {
    assert.equal(ageInput.parse(text), 28, text);
  }
  assert.equal(ageInput.parse(' '), null);
  for (const [text, message] of [
    ['old', 'Age must be a number.'],
    ['2.5', 'Age must be a whole number.'],
    ['151', 'Age must be at most 150.'],
  ]) {
    assert.equal(ageInput.safeParse(text).error.issues[0].message, message);
  }
});

test('the client form refuses what the server would, at the field', () => {
  const problems = typed =>
    clientForm
      .safeParse({...clientTyping(), ...typed})
      .error?.issues.map(({path, message}) => `${path}: ${message}`);
  assert.equal(problems({name: '🖐'.repeat(80)}), undefined);
  assert.deepEqual(problems({name: 'a'.repeat(81)}), [
    'name: Name can have at most 80 characters.',
  ]);
  assert.deepEqual(problems({contextNotes: 'a'.repeat(100_001)}), [
    'contextNotes: A note can have at most 100,000 characters.',
  ]);
  assert.deepEqual(problems({birthDate: {day: '', month: '', year: '2199'}}), [
    'birthDate: A birth date cannot be after today.',
  ]);
  assert.equal(
    clientForm.parse({...clientTyping(), name: ' \u200b '}).name,
    null,
  );
});
