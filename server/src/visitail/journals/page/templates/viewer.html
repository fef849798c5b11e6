{% from "icons.html" import render_icon %}
<dialog class="viewer" id="viewer" aria-label="{{ _('Photos') }}">
  <div class="viewer-bar">
    <button class="viewer-button" id="viewer-close" type="button" aria-label="{{ _('Close') }}">{{ render_icon("close") }}</button>
    <p><strong id="viewer-position" aria-live="polite"></strong> <span id="viewer-caption"></span></p>
    <a class="viewer-button" id="viewer-download" aria-label="{{ _('Download photo') }}">{{ render_icon("download") }}</a>
  </div>
  <div class="viewer-track" id="viewer-track" role="group" aria-labelledby="viewer-position" tabindex="0"></div>
  <button class="viewer-button viewer-previous" id="viewer-previous" type="button" aria-label="{{ _('Previous photo') }}">{{ render_icon("previous") }}</button>
  <button class="viewer-button viewer-next" id="viewer-next" type="button" aria-label="{{ _('Next photo') }}">{{ render_icon("next") }}</button>
</dialog>
