async function tellHub(command: string): Promise<void> {
  const address = `http://${process.env.FIREBASE_EMULATOR_HUB}/functions/${command}`;
  const response = await fetch(address, { method: 'PUT' });
  if (!response.ok) throw new Error(`The emulator hub refused ${command}.`);
}

/** Loads bulk data without running a Function for each document. */
export async function withoutTriggers<T>(load: () => Promise<T>): Promise<T> {
  await tellHub('disableBackgroundTriggers');
  try {
    return await load();
  } finally {
    await tellHub('enableBackgroundTriggers');
  }
}
