// ghtml escapes each `${value}`. It inserts `!${markup}` as is, which is only for other templates' output.
import { REPAIR_CATEGORIES, type RepairCategory } from '@lintel/domain';
import { html } from 'ghtml';

import type { FormValues } from '../readReportForm';
import { PHOTOS_PER_REPORT } from '../tenantPhotos';
import { renderIcon } from './pageIcons';
import type { PageErrorCode, PageStrings } from './pageStrings';

function renderCategoryOption(strings: PageStrings, category: RepairCategory, isChecked: boolean): string {
  return html`
    <label>
      <input type="radio" name="category" value="${category}" required ${isChecked ? 'checked' : ''} />
      <span class="option">!${renderIcon(category)}${strings.category[category]}</span>
    </label>
  `;
}

/** Each photo has an input of its own, because a phone's camera returns one file at a time. */
function renderPhotoSlot(strings: PageStrings, position: number): string {
  return html`
    <div class="photo">
      <input type="file" name="photos" accept="image/*" aria-label="${strings.addPhoto} ${position}" />
      <span class="option">!${renderIcon('camera')}</span>
      <img alt="" hidden />
      <button type="button" aria-label="${strings.removePhoto} ${position}" hidden>!${renderIcon('close')}</button>
    </div>
  `;
}

export function renderReportForm(strings: PageStrings, values: FormValues, errorCode?: PageErrorCode): string {
  const categoryOptions = REPAIR_CATEGORIES.map((category) =>
    renderCategoryOption(strings, category, category === values.category),
  );
  const photoSlots = Array.from({ length: PHOTOS_PER_REPORT }, (_value, index) => renderPhotoSlot(strings, index + 1));
  return html`
    <form
      class="card stack"
      method="post"
      enctype="multipart/form-data"
      data-sending="${strings.sending}"
      data-connection-error="${strings.connectionError}"
    >
      <fieldset>
        <legend>${strings.categoryLabel}</legend>
        <div class="options">!${categoryOptions}</div>
      </fieldset>
      <div>
        <label class="label" for="description">${strings.descriptionLabel}</label>
        <textarea id="description" name="description" rows="3" required placeholder="${strings.descriptionPlaceholder}">
${values.description}</textarea>
      </div>
      <label class="row">
        <input type="checkbox" name="priority" value="urgent" ${values.priority === 'urgent' ? 'checked' : ''} />
        <span>${strings.urgentLabel}<small>${strings.urgentHint}</small></span>
      </label>
      <fieldset>
        <legend>${strings.photosLabel} <small>${strings.photosHint}</small></legend>
        <div class="options">!${photoSlots}</div>
      </fieldset>
      <div id="photo-error" class="banner row warning" role="alert" hidden>
        !${renderIcon('alert')}
        <strong>${strings.notAPhoto}</strong>
      </div>
      <div id="error" class="banner row danger" role="alert" ${errorCode ? '' : 'hidden'}>
        !${renderIcon('alert')}
        <strong id="error-message">${errorCode && strings.errors[errorCode]}</strong>
      </div>
      <button type="submit">${strings.submit}</button>
      <small>${strings.safetyHint}</small>
    </form>
  `;
}
