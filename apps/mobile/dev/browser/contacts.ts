import type { Contacts, DeviceContact, PermissionState } from '@/services';

import { readDevSetting } from './settings';

const SAMPLE_CONTACTS: DeviceContact[] = [
  { name: 'Dona Célia', phoneNumbers: ['(11) 3255-0142'] },
  { name: 'Seu Antônio', phoneNumbers: ['(21) 99650-7781'] },
];

let permission: PermissionState = 'undetermined';

export const contacts: Contacts = {
  getPermission: async () => permission,
  async requestPermission() {
    permission = readDevSetting('contactsPermission') === 'denied' ? 'blocked' : 'granted';
    return permission;
  },
  async listContacts() {
    const configuredContacts = readDevSetting('contacts');
    return configuredContacts ? JSON.parse(configuredContacts) : SAMPLE_CONTACTS;
  },
};
