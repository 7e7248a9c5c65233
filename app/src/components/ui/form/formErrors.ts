import { FORM_ERROR, setIn } from 'final-form';

/** Problems by dotted path, in the nested shape that final-form keeps. */
export function nestedErrors(problems: Record<string, string>) {
  const paths = Object.keys(problems);
  const isInsideAnother = (path: string) => paths.some((other) => path.startsWith(`${other}.`));
  return paths
    .filter((path) => !isInsideAnother(path))
    .reduce<object>((errors, path) => setIn(errors, path || FORM_ERROR, problems[path]) ?? errors, {});
}

function* messagesIn(errors: unknown, path: string): Generator<[path: string, message: string]> {
  if (typeof errors === 'string') yield [path, errors];
  else for (const [key, inner] of Object.entries(errors ?? {})) yield* messagesIn(inner, `${path}${key}.`);
}

/** The first message, outside the fields named. A field that holds a list or an object has its errors inside it. */
export function firstMessage(errors: unknown, exceptFields: string[] = []) {
  const prefixes = exceptFields.map((name) => `${name.replace(/\[(\d+)]/g, '.$1')}.`);
  return [...messagesIn(errors, '')].find(
    ([path]) => !prefixes.some((prefix) => path.startsWith(prefix)),
  )?.[1];
}
