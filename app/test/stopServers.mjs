export default async function stopServers() {
  await Promise.all(globalThis.demos.map((demo) => demo.stop()));
}
