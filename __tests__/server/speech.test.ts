import assert from 'node:assert/strict';
import {existsSync, mkdirSync, readdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {after, before, test} from 'node:test';
import {limits} from '../../rules/limits';
import {decodeWav, encodeWav} from '../../rules/wav';
import {setUpSpeechModel} from '../../scripts/speech-model';
import {readConfig} from '../../server/config';
import {findSpeechModel} from '../../server/features/speech/model';
import {pdf} from '../support/photos';
import {sentence, silence, spoken, wav} from '../support/speech';
import {form, newFolder, ok, serverFor, startServer} from './support';
import {filesUnder, placesHolding} from './traces';

const skip =
  !existsSync(readConfig({}).speechModelDir) && 'the model is not set up';

let server, user;
before(async () => {
  server = await startServer();
  user = await server.signIn();
});
after(() => server.close());

const dictate = (file: Uint8Array, as = user) =>
  as.post('/transcribe', form({}, file, 'dictation.wav'));
const heard = async (file: Uint8Array) => ok(await dictate(file)).text;
const words = (text: string) => text.toLowerCase().match(/\w+/g)?.join(' ');

function folderOf(...names: string[]) {
  const folder = newFolder();
  names.forEach(name => writeFileSync(path.join(folder, name), 'x'));
  return folder;
}

test(
  'speech is transcribed, and neither sound nor text is kept',
  {skip},
  async () => {
    const files = filesUnder(server.env.DATA_DIR);
    assert.equal(ok(await user.get('/transcribe')).language, 'English');
    assert.equal(words(await heard(wav(spoken()))), words(sentence));
    assert.deepEqual(filesUnder(server.env.DATA_DIR), files);
    assert.deepEqual(await placesHolding(server, 'new job'), []);
    assert.equal((await dictate(wav(spoken()), server)).status, 401);
  },
);

test(
  'pauses, taps, a quiet voice and another sample rate lose nothing',
  {skip},
  async () => {
    const tap = Float32Array.from({length: 400}, (_, n) => Math.sin(n * n) / 2);
    const voice = spoken();
    const tripled = Float32Array.from(
      {length: voice.length * 3},
      (_, n) => voice[Math.floor(n / 3)],
    );
    for (const file of [
      wav(tap, silence(5), voice, silence(5), tap),
      wav(voice.map(sample => sample / 40)),
      encodeWav([tripled], 48_000),
    ]) {
      assert.equal(words(await heard(file)), words(sentence));
    }
  },
);

test(
  'a faint sentence in noise is not dropped, wherever it starts',
  {skip},
  async () => {
    for (let lead = 0; lead < 8; lead++) {
      const {samples} = decodeWav(
        wav(silence(0.5 + lead / 77), spoken(), silence(1)),
      );
      const noisy = samples.map(
        (sample, n) => sample / 30 + Math.sin(n * n) / 700,
      );
      assert.notEqual(await heard(wav(noisy)), '', `start ${lead}`);
    }
  },
);

test('a long dictation is heard to its end', {skip}, async () => {
  const minute = Array(12)
    .fill([spoken(), silence(2)])
    .flat();
  const text = await heard(wav(...minute));
  assert.equal(text.match(/new job/g).length, 12);
});

test('silence and steady noise give no text', {skip}, async () => {
  const hiss = silence(4).map((_, n) => Math.sin(n * n) / 20);
  for (const file of [wav(), wav(silence(0.01)), wav(silence(5)), wav(hiss)]) {
    assert.equal(await heard(file), '');
  }
});

test(
  'other files and overlong recordings are refused by name',
  {skip},
  async () => {
    const notSound = await dictate(pdf());
    assert.equal(notSound.status, 415);
    assert.match(notSound.body.message, /WAV/);
    assert.equal(await heard(wav(silence(limits.dictationSeconds))), '');
    const tooLong = await dictate(wav(silence(limits.dictationSeconds + 20)));
    assert.equal(tooLong.status, 413);
    assert.match(tooLong.body.message, /5 minutes/);
  },
);

test('without a usable model the rest still runs', async t => {
  const broken = folderOf(
    'tokens.txt',
    'encoder_model.onnx',
    'decoder_model_merged.onnx',
  );
  for (const [folder, status, logged] of [
    [path.join(newFolder(), 'absent'), 503, /Dictation is off.*absent/],
    [folderOf('tokens.txt'), 503, /Dictation is off.*no encoder/],
    [broken, 500, /POST \/transcribe 500/],
  ] as const) {
    const other = await serverFor(t, {env: {SPEECH_MODEL_DIR: folder}});
    const speaker = await other.signIn();
    assert.equal((await dictate(wav(spoken()), speaker)).status, status);
    assert.match(other.log.join('\n'), logged);
    await speaker.addClient();
  }
});

test('a Whisper model is recognised by its files, the quantised ones first', () => {
  const folder = folderOf(
    'small-tokens.txt',
    ...['encoder', 'decoder'].flatMap(part => [
      `small-${part}.onnx`,
      `small-${part}.int8.onnx`,
    ]),
  );
  assert.deepEqual(findSpeechModel(folder).config, {
    tokens: path.join(folder, 'small-tokens.txt'),
    whisper: {
      encoder: path.join(folder, 'small-encoder.int8.onnx'),
      decoder: path.join(folder, 'small-decoder.int8.onnx'),
    },
  });
  const english = ['tokens.txt', 'encoder.onnx', 'decoder.onnx'];
  const {language} = findSpeechModel(
    folderOf(...english.map(name => `tiny.en-${name}`)),
  );
  assert.equal(language, 'English');
});

test('a download that fails its hash installs nothing and says so', async t => {
  const warn = t.mock.method(console, 'warn', () => {});
  const spec = path.join(newFolder(), 'impostor');
  mkdirSync(spec);
  writeFileSync(
    path.join(spec, 'package.json'),
    '{"name": "impostor", "version": "1.0.0"}',
  );
  const parent = newFolder();
  const folder = path.join(parent, 'speech-model');
  assert.equal(await setUpSpeechModel(folder, {spec, sha512: 'other'}), false);
  assert.match(
    warn.mock.calls[0].arguments[0],
    /does not match its recorded hash/,
  );
  assert.deepEqual(readdirSync(parent), []);
});
