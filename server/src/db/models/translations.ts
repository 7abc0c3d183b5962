import type { Sequelize } from 'sequelize';

export function defineTranslationModels(_sequelize: Sequelize) {
  return {};
}
