/** A native module or Expo API with only the members that a test exercises. */
export function createModuleStub<Module>(members: Partial<NoInfer<Module>>): Module {
  return members as Module;
}

/** A native function that rejects the way that Expo modules do. */
export function rejectWithCode(code: string): () => Promise<never> {
  return () => Promise.reject(Object.assign(new Error(`native failure ${code}`), { code }));
}
