<paths>
    <cache-path name="cache" path="." />
</paths>
