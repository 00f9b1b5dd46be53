import '../../../utils/polyfills';
import { PdfArray, PdfDict, type PDF } from '@libpdf/core';
import { resolveItems } from '../pdfObjects';
import type { ObjectImporter } from './objectImporter';

function getOrCreateLayerProperties(pdf: PDF): PdfDict {
  const properties =
    pdf.getCatalog().getDict('OCProperties') ??
    PdfDict.of({ OCGs: new PdfArray(), D: PdfDict.of({ OFF: new PdfArray() }) });
  pdf.getCatalog().set('OCProperties', properties);
  return properties;
}

/** The catalog records which layers are hidden. Without that record, a copied page would show all of them. */
export function importLayerVisibility({ source, target, resolve, importObject }: ObjectImporter): void {
  const sourceProperties = source.getCatalog().getDict('OCProperties', resolve);
  const configuration = sourceProperties?.getDict('D', resolve);
  const isHiddenByDefault = configuration?.getName('BaseState', resolve)?.value === 'OFF';
  const visibleLayers = new Set(resolveItems(configuration?.getArray('ON', resolve), resolve));
  const hiddenLayers = new Set(resolveItems(configuration?.getArray('OFF', resolve), resolve));

  for (const reference of sourceProperties?.getArray('OCGs', resolve) ?? []) {
    const layer = reference.type === 'ref' && resolve(reference);
    if (!layer) continue;
    const targetProperties = getOrCreateLayerProperties(target);
    targetProperties.getArray('OCGs')?.push(importObject(reference));
    if (hiddenLayers.has(layer) || (isHiddenByDefault && !visibleLayers.has(layer))) {
      targetProperties.getDict('D')?.getArray('OFF')?.push(importObject(reference));
    }
  }
}
