import { z } from 'zod';

import {
  insightsRequestSchema,
  insightsResponseSchema,
  storySoFarRequestSchema,
  storySoFarResponseSchema,
  summariseChapterRequestSchema,
  summariseChapterResponseSchema,
} from './aiRequests';
import { personalityRequestSchema, personalitySchema } from './personality';
import { syncRequestSchema, syncResponseSchema } from './sync';

/** Every Cloud Function, by its deployed name. */
export const endpoints = {
  summariseChapter: {
    request: summariseChapterRequestSchema,
    response: summariseChapterResponseSchema,
  },
  storySoFar: { request: storySoFarRequestSchema, response: storySoFarResponseSchema },
  insights: { request: insightsRequestSchema, response: insightsResponseSchema },
  personality: { request: personalityRequestSchema, response: personalitySchema },
  syncRecords: { request: syncRequestSchema, response: syncResponseSchema },
  deleteMyData: { request: z.object({}), response: z.object({}) },
};

type Endpoints = typeof endpoints;
export type EndpointName = keyof Endpoints;
/** What a caller passes, before defaults are applied. */
export type EndpointInput<Name extends EndpointName> = z.input<Endpoints[Name]['request']>;
export type EndpointRequest<Name extends EndpointName> = z.output<Endpoints[Name]['request']>;
export type EndpointResponse<Name extends EndpointName> = z.output<Endpoints[Name]['response']>;
