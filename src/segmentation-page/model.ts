import { env, InferenceSession, Tensor } from 'onnxruntime-web/wasm-core';

/** The edge of U2-Netp's square input and output. */
export const MODEL_EDGE_PIXELS = 320;

/** The ImageNet statistics of the red, green and blue channels, with which the model was trained. */
const CHANNEL_STATISTICS = [
  { mean: 0.485, deviation: 0.229 },
  { mean: 0.456, deviation: 0.224 },
  { mean: 0.406, deviation: 0.225 },
];

export function createInferenceSession(
  runtimeBytes: Uint8Array<ArrayBuffer>,
  modelBytes: Uint8Array,
): Promise<InferenceSession> {
  // onnxruntime-web 1.18 accepts its WebAssembly binary only as the response to a fetch.
  const headers = { 'Content-Type': 'application/wasm' };
  Object.assign(window, { fetch: async () => new Response(runtimeBytes, { headers }) });
  env.wasm.numThreads = 1;
  return InferenceSession.create(modelBytes);
}

/** Converts interleaved RGBA to planar RGB, scaled by the brightest value and then standardized. */
function createInputTensor({ data, width, height }: ImageData): Tensor {
  const maxValue = data.reduce(
    (max, value, index) => (index % 4 < 3 && value > max ? value : max),
    1,
  );
  const pixelCount = width * height;
  const values = new Float32Array(CHANNEL_STATISTICS.length * pixelCount);
  CHANNEL_STATISTICS.forEach(({ mean, deviation }, channelIndex) => {
    for (let index = 0; index < pixelCount; index += 1) {
      const value = (data[index * 4 + channelIndex] ?? 0) / maxValue;
      values[channelIndex * pixelCount + index] = (value - mean) / deviation;
    }
  });
  return new Tensor('float32', values, [1, CHANNEL_STATISTICS.length, height, width]);
}

/** Returns each pixel's foreground probability, from 0 to 1. */
export async function predictForeground(
  session: InferenceSession,
  pixels: ImageData,
): Promise<Float32Array> {
  const [inputName = ''] = session.inputNames;
  // The first output fuses the six side outputs that follow it.
  const [outputName = ''] = session.outputNames;
  const outputs = await session.run({ [inputName]: createInputTensor(pixels) }, [outputName]);
  return outputs[outputName]?.data as Float32Array;
}
