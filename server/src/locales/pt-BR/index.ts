import { legal } from './legal.js';
import { mail } from './mail.js';
import { push } from './push.js';
import { themes } from './themes.js';

export const ptBR = { themes, mail, push, legal };
