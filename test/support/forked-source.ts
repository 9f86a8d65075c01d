// The receipt workers are forked from source, outside Vitest's own transform.
process.execArgv = ['--conditions=chageun-source', '--import', '@swc-node/register/esm-register'];
