- headword: ἀστή
  rank: 9047
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀστῆς
  senses:
    - citoyenne
- headword: διαλάμπω
  rank: 9048
  partOfSpeech: verb
  senses:
    - briller à travers
    - se distinguer
- headword: εὐρύχωρος
  rank: 9049
  partOfSpeech: adjective
  principalParts: εὐρύχωρον
  senses:
    - spacieux, vaste
- headword: λειεντερία
  rank: 9050
  partOfSpeech: noun
  gender: feminine
  principalParts: λειεντερίας
  senses:
    - diarrhée d'aliments non digérés
  descendants: [lientérie]
- headword: ἀτμίζω
  rank: 9051
  partOfSpeech: verb
  senses:
    - fumer, s'évaporer
- headword: πικραίνω
  rank: 9052
  partOfSpeech: verb
  senses:
    - rendre amer
    - irriter
- headword: ἐπίβασις
  rank: 9054
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐπιβάσεως
  senses:
    - accès, action de monter sur
- headword: πεπασμός
  rank: 9055
  partOfSpeech: noun
  gender: masculine
  principalParts: πεπασμοῦ
  senses:
    - maturation
- headword: ἱπποκόμος
  rank: 9056
  partOfSpeech: noun
  gender: masculine
  principalParts: ἱπποκόμου
  senses:
    - palefrenier
- headword: ὑποβαίνω
  rank: 9057
  partOfSpeech: verb
  senses:
    - être au-dessous
    - descendre
- headword: εἰλέω
  rank: 9058
  partOfSpeech: verb
  senses:
    - serrer, refouler
    - enrouler
- headword: εὔχροια
  rank: 9060
  partOfSpeech: noun
  gender: feminine
  principalParts: εὐχροίας
  senses:
    - beau teint
- headword: ἐπανάστασις
  rank: 9061
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐπαναστάσεως
  senses:
    - soulèvement, révolte
    - enflure
- headword: διαχρίω
  rank: 9062
  partOfSpeech: verb
  senses:
    - enduire
- headword: εἰσαΐω
  rank: 9063
  partOfSpeech: verb
  morphology: { corpusLemma: εἰσαίω }
  senses:
    - entendre, écouter
- headword: ἐγκλύζω
  rank: 9064
  partOfSpeech: verb
  senses:
    - laver à l'intérieur, injecter
- headword: ἀνδράχνη
  rank: 9065
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀνδράχνης
  senses:
    - pourpier
- headword: μαλθακτήριον
  rank: 9066
  partOfSpeech: noun
  gender: neuter
  principalParts: μαλθακτηρίου
  senses:
    - remède émollient
- headword: φαντασιόω
  rank: 9067
  partOfSpeech: verb
  senses:
    - faire naître une image
    - se représenter (au moyen)
- headword: συμφερόντως
  rank: 9068
  partOfSpeech: adverb
  senses:
    - utilement
- headword: ἐπίπλοος
  rank: 9069
  partOfSpeech: noun
  gender: masculine
  principalParts: ἐπιπλόου
  senses:
    - attaque navale
    - membrane qui couvre les intestins (homonyme)
  descendants: [épiploon]
- headword: συγκινδυνεύω
  rank: 9071
  partOfSpeech: verb
  senses:
    - partager le danger
- headword: ταπεινότης
  rank: 9072
  partOfSpeech: noun
  gender: feminine
  principalParts: ταπεινότητος
  senses:
    - bassesse, condition humble
    - abattement
- headword: ἀνέγκλητος
  rank: 9074
  partOfSpeech: adjective
  principalParts: ἀνέγκλητον
  senses:
    - irréprochable
- headword: παρίσωσις
  rank: 9075
  partOfSpeech: noun
  gender: feminine
  principalParts: παρισώσεως
  senses:
    - égalité des membres de phrase
- headword: δωρεάν
  rank: 9076
  partOfSpeech: adverb
  senses:
    - gratuitement
    - en vain
- headword: βεβαιότης
  rank: 9077
  partOfSpeech: noun
  gender: feminine
  principalParts: βεβαιότητος
  senses:
    - solidité, certitude
- headword: ἐξαιφνίδιος
  rank: 9078
  partOfSpeech: adjective
  principalParts: ἐξαιφνίδιον
  senses:
    - soudain
- headword: δημώδης
  rank: 9079
  partOfSpeech: adjective
  principalParts: δημῶδες
  senses:
    - populaire, commun
- headword: ἀδολεσχέω
  rank: 9080
  partOfSpeech: verb
  senses:
    - bavarder
- headword: ἐπισφραγίζω
  rank: 9081
  partOfSpeech: verb
  senses:
    - sceller, confirmer
- headword: ἀδιάφθορος
  rank: 9083
  partOfSpeech: adjective
  principalParts: ἀδιάφθορον
  senses:
    - incorruptible, intact
- headword: γραμματιστής
  rank: 9084
  partOfSpeech: noun
  gender: masculine
  principalParts: γραμματιστοῦ
  senses:
    - maître d'école
    - scribe
  descendants: [grammatiste]
- headword: πρόσληψις
  rank: 9085
  partOfSpeech: noun
  gender: feminine
  principalParts: προσλήψεως
  senses:
    - addition
    - seconde prémisse (en logique)
- headword: φωτεινός
  rank: 9087
  partOfSpeech: adjective
  principalParts: φωτεινή, φωτεινόν
  senses:
    - lumineux
- headword: λιχνεία
  rank: 9088
  partOfSpeech: noun
  gender: feminine
  principalParts: λιχνείας
  senses:
    - gourmandise
- headword: ἀνιμάω
  rank: 9090
  partOfSpeech: verb
  senses:
    - hisser, puiser
- headword: μετρητής
  rank: 9093
  partOfSpeech: noun
  gender: masculine
  principalParts: μετρητοῦ
  senses:
    - métrète (mesure d'environ 39 litres)
    - mesureur
- headword: ἀτροφέω
  rank: 9094
  partOfSpeech: verb
  senses:
    - dépérir, manquer de nourriture
- headword: ἐκκριτικός
  rank: 9095
  partOfSpeech: adjective
  principalParts: ἐκκριτική, ἐκκριτικόν
  senses:
    - qui sert à évacuer
- headword: ὀρχηστικός
  rank: 9096
  partOfSpeech: adjective
  principalParts: ὀρχηστική, ὀρχηστικόν
  senses:
    - qui concerne la danse
  descendants: [orchestique]
- headword: καταγωνίζομαι
  rank: 9097
  partOfSpeech: verb
  senses:
    - vaincre, terrasser
- headword: ἀρίδηλος
  rank: 9098
  partOfSpeech: adjective
  principalParts: ἀρίδηλον
  senses:
    - très visible, évident
- headword: τεράστιος
  rank: 9099
  partOfSpeech: adjective
  principalParts: τεράστιον
  senses:
    - prodigieux, monstrueux
- headword: διεξάγω
  rank: 9100
  partOfSpeech: verb
  senses:
    - mener à terme, régler
    - passer sa vie
- headword: ἐνδεικτικός
  rank: 9102
  partOfSpeech: adjective
  principalParts: ἐνδεικτική, ἐνδεικτικόν
  senses:
    - qui indique, probant
- headword: κατακυριεύω
  rank: 9103
  partOfSpeech: verb
  senses:
    - dominer, soumettre
- headword: ἀρχιμάγειρος
  rank: 9104
  partOfSpeech: noun
  gender: masculine
  principalParts: ἀρχιμαγείρου
  senses:
    - chef cuisinier
    - chef des gardes (dans la Septante)
- headword: καταρτίζω
  rank: 9105
  partOfSpeech: verb
  senses:
    - remettre en état, préparer
- headword: μακρόθυμος
  rank: 9108
  partOfSpeech: adjective
  principalParts: μακρόθυμον
  senses:
    - patient, lent à la colère
- headword: μυώδης
  rank: 9109
  partOfSpeech: adjective
  principalParts: μυῶδες
  senses:
    - musculeux
- headword: πεῦσις
  rank: 9110
  partOfSpeech: noun
  gender: feminine
  principalParts: πεύσεως
  senses:
    - question, interrogation
