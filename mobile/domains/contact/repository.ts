import { ContactMessage } from '@kayoeru/contract/contact';
import type { Done } from '@kayoeru/contract/refusal';
import { z } from 'zod';
import { api } from '@/core/network/api';
import { defineRemembered } from '@/core/store/remembered';

export const contactApi = api.injectEndpoints({
  endpoints: (build) => ({
    sendContactMessage: build.mutation<Done, ContactMessage>({
      query: (data) => ({ url: '/contact', method: 'POST', data }),
    }),
  }),
});

export const contactDraft = defineRemembered(
  'contactDraft',
  ContactMessage.extend({ body: z.string(), replyEmail: z.string() }).nullable(),
  null,
);
