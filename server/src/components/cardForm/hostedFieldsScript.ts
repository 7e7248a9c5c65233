const version = '3.144.0';

export const hostedFieldsLibraries = ['client', 'hosted-fields'].map(
  (name) => `https://js.braintreegateway.com/web/${version}/js/${name}.min.js`,
);

/** Each field is a frame of Braintree's, so what is typed never touches this page. */
export const hostedFieldsScript = `
const names = ['number', 'expirationDate', 'cvv', 'postalCode'];

async function load() {
  for (const src of given.libraries) {
    await new Promise((onload, onerror) =>
      document.head.append(Object.assign(document.createElement('script'), { src, onload, onerror })),
    );
  }
  const page = getComputedStyle(document.body);
  const field = (name) => ({
    container: '#' + name,
    iframeTitle: words[name],
    internalLabel: words[name],
    ...(name === 'expirationDate' && { placeholder: words.expiryHint }),
  });
  const hosted = await braintree.hostedFields.create({
    authorization: given.clientToken,
    styles: {
      input: { color: page.color, 'font-size': page.fontSize, 'font-family': page.fontFamily },
      '::placeholder': { color: page.getPropertyValue('--muted') },
    },
    fields: Object.fromEntries(names.map((name) => [name, field(name)])),
  });

  function mark(name, isWrong) {
    showProblem(name, isWrong && words.problems[name]);
    hosted.setMessage({ field: name, message: isWrong ? words.problems[name] : '' });
  }
  hosted.on('validityChange', ({ emittedBy, fields }) => mark(emittedBy, !fields[emittedBy].isPotentiallyValid));
  hosted.on('blur', ({ emittedBy, fields }) => {
    if (!fields[emittedBy].isEmpty) mark(emittedBy, !fields[emittedBy].isValid);
  });
  hosted.on('inputSubmitRequest', submit);

  start(async () => {
    const { fields } = hosted.getState();
    const wrong = names.filter((name) => !fields[name].isValid);
    for (const name of names) mark(name, wrong.includes(name));
    if (wrong.length > 0) return void hosted.focus(wrong[0]);
    return (await hosted.tokenize()).nonce;
  });
}
load().catch(showUnavailable);
`;
