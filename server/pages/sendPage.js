import { loadTemplate } from '../templates.js';

const fillPage = loadTemplate(new URL('page.hbs', import.meta.url));

/** `page` is {title, sections: [{title, points}]}. */
export const sendPage = (reply, page) =>
  reply.type('text/html; charset=utf-8').send(fillPage(page));
