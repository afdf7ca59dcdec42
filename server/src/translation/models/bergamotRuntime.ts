import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { compileFunction } from 'node:vm';

/** A C++ object in WebAssembly memory, which the garbage collector does not free. */
interface Handle {
  delete(): void;
}

interface Vector<Item> extends Handle {
  push_back(item: Item): void;
  get(index: number): Item;
}

interface AlignedMemory extends Handle {
  getByteArrayView(): Int8Array;
}

type ResponseOptions = Record<'alignment' | 'html' | 'qualityScores', boolean>;

/** The subset of Bergamot's WebAssembly bindings that is used here. The package has no types. */
interface BergamotRuntime {
  AlignedMemory: new (byteLength: number, alignment: number) => AlignedMemory;
  AlignedMemoryList: new () => Vector<AlignedMemory>;
  VectorString: new () => Vector<string>;
  VectorResponseOptions: new () => Vector<ResponseOptions>;
  TranslationModel: new (
    configYaml: string,
    weights: AlignedMemory,
    shortlist: AlignedMemory,
    vocabularies: Vector<AlignedMemory>,
    qualityModel: null,
  ) => Handle;
  BlockingService: new (options: { cacheSize: number }) => {
    translate(
      model: Handle,
      texts: Vector<string>,
      options: Vector<ResponseOptions>,
    ): Vector<Handle & { getTranslatedText(): string }>;
  };
}

interface WasmInstance {
  exports: Record<string, (...args: number[]) => unknown>;
}

// TypeScript declares this global only in its browser libraries.
declare const WebAssembly: {
  Module: new (binary: Uint8Array) => object;
  Instance: new (module: object, imports: object) => WasmInstance;
};

/** Firefox supplies these matrix routines natively. Other hosts link the binary's own exports. */
const GEMM_EXPORT_NAMES = {
  int8_prepare_a: 'int8PrepareAFallback',
  int8_prepare_b: 'int8PrepareBFallback',
  int8_prepare_b_from_transposed: 'int8PrepareBFromTransposedFallback',
  int8_prepare_b_from_quantized_transposed: 'int8PrepareBFromQuantizedTransposedFallback',
  int8_prepare_bias: 'int8PrepareBiasFallback',
  int8_multiply_and_add_bias: 'int8MultiplyAndAddBiasFallback',
  int8_select_columns_of_b: 'int8SelectColumnsOfBFallback',
};

const readArtifact = (extension: 'js' | 'wasm') =>
  readFileSync(
    createRequire(import.meta.url).resolve(
      `@browsermt/bergamot-translator/worker/bergamot-translator-worker.${extension}`,
    ),
  );

function instantiateBinary(imports: object) {
  const gemmImports = Object.entries(GEMM_EXPORT_NAMES).map(([importName, exportName]) => [
    importName,
    (...args: number[]) => instance.exports[exportName]?.(...args),
  ]);
  const instance: WasmInstance = new WebAssembly.Instance(
    new WebAssembly.Module(readArtifact('wasm')),
    { ...imports, wasm_gemm: Object.fromEntries(gemmImports) },
  );
  return instance;
}

/**
 * Loads the Emscripten module directly, as Bergamot's own Node example does. The package's wrapper
 * classes cannot start under Node: their worker calls `require` from an ES module.
 */
export function loadBergamotRuntime() {
  return new Promise<BergamotRuntime>(resolve => {
    const runEmscriptenScript = compileFunction(readArtifact('js').toString(), ['Module']);
    runEmscriptenScript({
      instantiateWasm(imports: object, receiveInstance: (instance: WasmInstance) => void) {
        receiveInstance(instantiateBinary(imports));
      },
      onRuntimeInitialized(this: BergamotRuntime) {
        resolve(this);
      },
    });
  });
}
