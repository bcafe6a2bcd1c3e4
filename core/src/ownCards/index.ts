export {
  cardTextSchema,
  categoryNameSchema,
  duplicateKey,
  MAX_CARD_TEXT_LENGTH,
  cardFormSchema,
  type CardText,
} from './ownCardRules.ts';
