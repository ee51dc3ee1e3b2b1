<resources>
  <color name="action">#2563eb</color>
  <color name="lamp">#f59e0b</color>
  <color name="page">#f9fafb</color>
</resources>
