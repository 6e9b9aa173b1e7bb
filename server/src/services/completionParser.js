import { z } from 'zod';

import { REFUSAL_MARKER } from '../prompts/instructions.js';
import { ProxyError } from '../utils/ProxyError.js';

// Some chat templates put the opening <think> tag in the prompt, so it may be absent here.
const REASONING_BLOCK = /^.*<\/think>|<think>.*$/gs;

const completionSchema = z.object({
  choices: z
    .array(
      z.object({
        finish_reason: z.string().nullish(),
        message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
      }),
    )
    .min(1),
});

/** Returns the reply text of `completion`. Throws a ProxyError if it is refused or unusable. */
export function parseCompletion(completion) {
  const { data, error } = completionSchema.safeParse(completion);
  if (error) throw new ProxyError('model_unavailable', 'Model response is not a chat completion');

  const [{ finish_reason: finishReason, message }] = data.choices;
  const text = (message.content ?? '').replace(REASONING_BLOCK, '').trim();
  // Markdown may escape the marker's underscores.
  const hasRefusalMarker = text.replaceAll('\\_', '_').includes(REFUSAL_MARKER);

  if (message.refusal || finishReason === 'content_filter' || hasRefusalMarker) {
    throw new ProxyError('refused', 'Model refused the request');
  }
  if (finishReason !== 'stop') {
    throw new ProxyError('model_unavailable', `Model finish_reason is "${finishReason}"`);
  }
  if (text === '') throw new ProxyError('model_unavailable', 'Model reply is empty');
  return text;
}
