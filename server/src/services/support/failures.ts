import { Failure } from '../http/Failure.ts';

export const unseenMessage = () =>
  new Failure(409, 'unseen_message', {
    en: 'The customer has just written again. Read it before you close the ticket',
    es: 'El cliente acaba de escribir otra vez. Léelo antes de cerrar la solicitud',
  });
