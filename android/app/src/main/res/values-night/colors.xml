<resources>
  <color name="action">#7db3fb</color>
  <color name="lamp">#fbbf24</color>
  <color name="page">#111827</color>
</resources>
