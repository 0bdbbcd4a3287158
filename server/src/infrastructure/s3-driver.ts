import { S3Driver } from 'flydrive/drivers/s3';

export type BucketLocation = {
  bucket: string;
  region: string;
  /** Undefined for Amazon S3. */
  endpoint: string | undefined;
  credentials: { accessKeyId: string; secretAccessKey: string };
};

const INACTIVITY_TIMEOUT_MS = 3000;

export function createS3Driver(location: BucketLocation) {
  return new S3Driver({
    ...location,
    visibility: 'private',
    // ACLs, bucket subdomains and the SDK's default checksums are missing from many stores.
    supportsACL: false,
    forcePathStyle: location.endpoint !== undefined,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    maxAttempts: 2,
    requestHandler: {
      connectionTimeout: INACTIVITY_TIMEOUT_MS,
      socketTimeout: INACTIVITY_TIMEOUT_MS,
    },
  });
}
