import type { Model } from '@sikka/contract/catalogue';

/** The variants that sellers think of as models, such as G 63 and Golf GTI, for the model picker. */
export const listVariantOptions = (models: Model[]) =>
  models.flatMap(model =>
    model.variants
      .filter(variant => variant.kind !== 'grade')
      .map(({ name, nameAr, aliases, kind }) => ({
        name: kind === 'badge' ? name : `${model.name} ${name}`,
        nameAr: kind === 'badge' ? nameAr : `${model.nameAr ?? model.name} ${nameAr ?? name}`,
        aliases,
        modelName: model.name,
        trimName: name,
      })),
  );
