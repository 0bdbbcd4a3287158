import { INPUT_LIMITS } from '@/shared/input-limits';
import openApi from '../../server/openapi.json';

test('the input limits equal those in openapi.json', () => {
  const getFields = (schemaName) => openApi.components.schemas[schemaName].properties;

  expect(INPUT_LIMITS).toEqual({
    emailLength: getFields('EmailAuthRequest').email.maxLength,
    passwordMinLength: getFields('PasswordResetRequest').password.minLength,
    passwordLength: getFields('EmailAuthRequest').password.maxLength,
    handleMinLength: getFields('AccountUpdate').handle.minLength,
    handleLength: getFields('AccountUpdate').handle.maxLength,
    codeLength: getFields('VerificationRequest').code.maxLength,
    photoCount: getFields('SubmissionCreate').photoKeys.maxItems,
    photoLongSide: getFields('PhotoUpload').photo['x-max-dimension'],
    photoBytes: getFields('PhotoUpload').photo['x-max-bytes'],
    ingredientsLength: getFields('SubmissionCreate').ingredients.maxLength,
    descriptionLength: getFields('SubmissionCreate').description.maxLength,
    commentLength: getFields('CommentCreate').body.maxLength,
    reportNoteLength: getFields('ReportCreate').note.maxLength,
  });
});
