import {useEffect} from 'react';
import type {z} from 'zod';
import {rowSchema} from '../../rules/contract';
import {
  linkSchema,
  type acceptSchema,
  type newLinkSchema,
} from '../../rules/intake';
import {copyText, shareText} from '../services/device/sharing';
import {useServices} from './services';

export {copyText, shareText};

/**
 * Links and submissions are changed on the server and read from this device's
 * records, so each change ends with a pull. So does opening a screen that shows them.
 */
export function useIntake() {
  const {backend, sync} = useServices();
  useEffect(() => {
    void sync.now();
  }, [sync]);

  async function change(method: 'POST' | 'DELETE', url: string, data?: object) {
    try {
      await backend.request({method, url, data, schema: rowSchema});
    } finally {
      // A refusal usually means that another device came first.
      await sync.now();
    }
  }

  return {
    async createLink(data: z.input<typeof newLinkSchema>) {
      // The client and the display name must be on the server before the link is.
      await sync.flush(data.clientId);
      await backend.request({
        method: 'POST',
        url: '/intake-links',
        data,
        schema: linkSchema,
      });
      await sync.now();
    },
    revokeLink: (id: string) => change('DELETE', `/intake-links/${id}`),
    accept: (id: string, choice: z.input<typeof acceptSchema>) =>
      change('POST', `/submissions/${id}/accept`, choice),
    reject: (id: string) => change('POST', `/submissions/${id}/reject`),
  };
}
