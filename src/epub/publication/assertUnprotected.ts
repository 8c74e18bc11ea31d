import type { Archive } from '../archive/openArchive';
import { EpubError } from '../EpubError';
import { findElementsByName } from '../markup/nodes';
import { readEntryTree } from '../markup/parseTree';
import type { TimeSlicer } from '../TimeSlicer';

/** Apple FairPlay and Readium LCP. Adobe's rights.xml also remains in unencrypted books. */
const LICENCE_PATHS = ['META-INF/sinf.xml', 'META-INF/license.lcpl'];

const FONT_OBFUSCATION_ALGORITHMS = [
  'http://www.idpf.org/2008/embedding',
  'http://ns.adobe.com/pdf/enc#RC',
];

/** Rejects a book with DRM. Obfuscated fonts are not DRM, and the reader uses its own fonts. */
export async function assertUnprotected(archive: Archive, slicer: TimeSlicer): Promise<void> {
  const licencePath = LICENCE_PATHS.find((path) => archive.getByteCount(path) !== null);
  if (licencePath) throw new EpubError('protected', `Archive has the DRM licence ${licencePath}`);

  const encryption = await readEntryTree(archive, 'META-INF/encryption.xml', slicer);
  for (const data of encryption ? findElementsByName(encryption, 'encrypteddata') : []) {
    const algorithm = findElementsByName(data, 'encryptionmethod')[0]?.attributes.algorithm ?? '';
    if (!FONT_OBFUSCATION_ALGORITHMS.includes(algorithm.trim())) {
      throw new EpubError('protected', `An entry is encrypted with algorithm "${algorithm}"`);
    }
  }
}
