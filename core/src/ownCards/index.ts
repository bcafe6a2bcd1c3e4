export {
  cardTextSchema,
  categoryNameSchema,
  duplicateKey,
  MAX_CARD_TEXT_LENGTH,
  MAX_CATEGORY_NAME_LENGTH,
  cardFormSchema,
  type CardText,
} from './ownCardRules.ts';
