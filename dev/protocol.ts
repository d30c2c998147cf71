/*
 * The routes and keys that the browser's stand-ins, the dev server and the browser tests share.
 *
 * GET  /dev-api/<profile id>/samples/<file name>
 * GET  /dev-api/<profile id>/files/<path in the profile>
 * POST /dev-api/<profile id>/calls/<service of ProfileApi>/<method>?arguments=<JSON array>
 *
 * A call's body is its last argument, when that is a Uint8Array.
 */

export const API_PATH = '/dev-api';
export const BINARY_CONTENT_TYPE = 'application/octet-stream';
/** The directory of a profile that holds the sample directories. */
export const VAULTS_DIRECTORY = 'vaults';

export const PROFILE_ID_KEY = 'dev.profileId';
export const MODEL_ANSWERS_KEY = 'dev.modelAnswers';
export const SWITCH_KEY_PREFIX = 'dev.switch.';
export const SCAN_REQUEST_EVENT = 'dev.scanRequest';
export const SAMPLE_PDF_PASSWORD = 'secret';
