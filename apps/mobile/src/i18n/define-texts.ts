export { defineTexts } from '@corporate-card/core/texts/define-texts';
