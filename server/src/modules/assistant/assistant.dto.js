import { z } from 'zod';
import { textField } from '../../shared/http/fields.js';
import { msisdnField } from '../operators/operators.dto.js';
import { TOPICS } from './assistant.service.js';

export const MAX_QUESTION_LENGTH = 300;

export const questionBody = z
  .strictObject({
    msisdn: msisdnField().optional(),
    text: textField({ maxLength: MAX_QUESTION_LENGTH }).optional(),
    topic: z.enum(TOPICS).optional(),
  })
  .refine(
    ({ text, topic }) => Boolean(text) !== Boolean(topic),
    'must have exactly one of text and topic',
  );

const chipDto = z.union([
  z.object({ label: z.string(), link: z.string() }),
  z.object({ label: z.string(), topic: z.enum(TOPICS) }),
]);

export const assistantMessageDto = z
  .object({
    text: z.string(),
    facts: z.array(z.object({ label: z.string(), value: z.string() })),
    cards: z.array(
      z.object({ type: z.string(), title: z.string(), body: z.string(), link: z.string() }),
    ),
    chips: z.array(chipDto),
  })
  .meta({ id: 'AssistantMessage' });

export const assistantConfigDto = z.object({ maxQuestionLength: z.int() });
