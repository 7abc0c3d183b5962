import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import protobuf from 'protobufjs';

/*
 * A model with the files, inputs, outputs and key-value cache of an exported Marian model. It
 * translates word for word, and finds its place in the sentence from the length of its cache.
 */

const WORDS = {
  '▁La': '▁The',
  '▁casa': '▁house',
  '▁mesa': '▁table',
  '▁es': '▁is',
  '▁grande': '▁big',
};
const VOCABULARY = ['</s>', '<unk>', '.', ...Object.entries(WORDS).flat(), '<pad>'];
const PAD = VOCABULARY.length - 1;
const [FLOAT, INT64, BOOL] = [1, 7, 9];
const INT_ATTRIBUTE = 2;

const ONNX_MODEL = protobuf
  .parse(
    `syntax = "proto2";
    message Model { optional int64 irVersion = 1; optional Graph graph = 7; repeated Opset opsets = 8; }
    message Opset { optional int64 version = 2; }
    message Graph { repeated Node nodes = 1; optional string name = 2; repeated Tensor constants = 5;
                    repeated Value inputs = 11; repeated Value outputs = 12; }
    message Node { repeated string inputs = 1; repeated string outputs = 2; optional string op = 4;
                   repeated Attribute attributes = 5; }
    message Attribute { optional string name = 1; optional int64 value = 3; optional int32 type = 20; }
    message Tensor { repeated int64 dims = 1; optional int32 type = 2; repeated float floats = 4;
                     repeated int64 ints = 7; optional string name = 8; }
    message Value { optional string name = 1; optional Type type = 2; }
    message Type { optional TensorType tensor = 1; }
    message TensorType { optional int32 type = 1; optional Shape shape = 2; }
    message Shape { repeated Dim dims = 1; }
    message Dim { optional int64 size = 1; optional string name = 2; }`,
  )
  .root.lookupType('Model');

const encode = (graph) =>
  ONNX_MODEL.encode({
    irVersion: 8,
    opsets: [{ version: 13 }],
    graph: { name: 'tiny', ...graph },
  }).finish();

function value(name, type, shape) {
  const dims = shape.map((dim) => (typeof dim === 'number' ? { size: dim } : { name: dim }));
  return { name, type: { tensor: { type, shape: { dims } } } };
}

function node(op, inputs, output, axis?) {
  const attributes = axis === undefined ? [] : [{ name: 'axis', value: axis, type: INT_ATTRIBUTE }];
  return { op, inputs, outputs: [output], attributes };
}

const SIZE = VOCABULARY.length;
const SOURCE = ['batch_size', 'encoder_sequence_length'];
const PAST = 'past_key_values.0.decoder.key';

const ENCODER = {
  inputs: [value('input_ids', INT64, SOURCE), value('attention_mask', INT64, SOURCE)],
  outputs: [value('last_hidden_state', FLOAT, [...SOURCE, SIZE])],
  nodes: [node('Gather', ['english', 'input_ids'], 'last_hidden_state')],
  constants: [
    {
      name: 'english',
      type: FLOAT,
      dims: [SIZE, SIZE],
      floats: VOCABULARY.flatMap((from) =>
        VOCABULARY.map((to) => Number(to === (WORDS[from] ?? from))),
      ),
    },
  ],
};

const DECODER = {
  inputs: [
    value('encoder_attention_mask', INT64, SOURCE),
    value('input_ids', INT64, ['batch_size', 'decoder_sequence_length']),
    value('encoder_hidden_states', FLOAT, [...SOURCE, SIZE]),
    value(PAST, FLOAT, ['batch_size', 1, 'past_decoder_sequence_length', 1]),
    value('use_cache_branch', BOOL, [1]),
  ],
  outputs: [
    value('logits', FLOAT, ['batch_size', 1, SIZE]),
    value('present.0.decoder.key', FLOAT, ['batch_size', 1, 'steps', 1]),
  ],
  nodes: [
    node('Shape', [PAST], 'past_shape'),
    node('Gather', ['past_shape', 'length_axis'], 'step'),
    node('Gather', ['encoder_hidden_states', 'step'], 'logits', 1),
    node('Concat', [PAST, 'one_step'], 'present.0.decoder.key', 2),
  ],
  constants: [
    { name: 'length_axis', type: INT64, dims: [1], ints: [2] },
    { name: 'one_step', type: FLOAT, dims: [1, 1, 1, 1], floats: [0] },
  ],
};

const TOKEN_IDS = { eos_token_id: 0, pad_token_id: PAD, decoder_start_token_id: PAD };
const METASPACE = { type: 'Metaspace', replacement: '▁', add_prefix_space: true };

const JSON_FILES = {
  'config.json': {
    ...TOKEN_IDS,
    ...{ model_type: 'marian', is_encoder_decoder: true, vocab_size: SIZE, d_model: 1 },
    ...{
      encoder_layers: 1,
      encoder_attention_heads: 1,
      decoder_layers: 1,
      decoder_attention_heads: 1,
    },
  },
  'generation_config.json': {
    ...TOKEN_IDS,
    bad_words_ids: [[PAD]],
    forced_eos_token_id: 0,
    max_length: 512,
    num_beams: 4,
  },
  'tokenizer_config.json': {
    tokenizer_class: 'MarianTokenizer',
    ...{ eos_token: '</s>', unk_token: '<unk>', pad_token: '<pad>', model_max_length: 512 },
  },
  'tokenizer.json': {
    added_tokens: [0, 1, PAD].map((id) => ({ id, content: VOCABULARY[id], special: true })),
    normalizer: { type: 'Precompiled', precompiled_charsmap: null },
    pre_tokenizer: { type: 'Sequence', pretokenizers: [{ type: 'WhitespaceSplit' }, METASPACE] },
    post_processor: {
      type: 'TemplateProcessing',
      single: [{ Sequence: { id: 'A', type_id: 0 } }, { SpecialToken: { id: '</s>', type_id: 0 } }],
    },
    decoder: METASPACE,
    model: { type: 'Unigram', unk_id: 1, vocab: VOCABULARY.map((piece) => [piece, -1]) },
  },
};

export const TINY_MARIAN_FILES = new Map([
  ...Object.entries(JSON_FILES).map(([name, json]) => [name, Buffer.from(JSON.stringify(json))]),
  ['onnx/encoder_model_quantized.onnx', encode(ENCODER)],
  ['onnx/decoder_model_merged_quantized.onnx', encode(DECODER)],
]);

export async function writeTinyMarian(folder) {
  await mkdir(path.join(folder, 'onnx'), { recursive: true });
  for (const [name, bytes] of TINY_MARIAN_FILES) await writeFile(path.join(folder, name), bytes);
}
