<resources>
    <string name="attach_file">In Siegelpost anhängen</string>
    <string name="share_failed">Die Dateien konnten nicht übernommen werden. Geben Sie Speicher frei und versuchen Sie es erneut.</string>
    <string name="share_no_file">Siegelpost kann nur Dateien übernehmen.</string>
</resources>
