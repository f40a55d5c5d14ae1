- headword: ἀντίτυπος
  rank: 5202
  partOfSpeech: adjective
  principalParts: ἀντίτυπον
  senses:
    - résistant, qui renvoie le coup
    - correspondant
  descendants: [antitype]
- headword: συμφεύγω
  rank: 5204
  partOfSpeech: verb
  senses:
    - fuir ensemble
    - partager l'exil
- headword: φευκτός
  rank: 5206
  partOfSpeech: adjective
  principalParts: φευκτή, φευκτόν
  senses:
    - qu'il faut fuir
    - évitable
- headword: ἐκβιάζομαι
  rank: 5207
  partOfSpeech: verb
  morphology: { corpusLemma: ἐκβιάζω }
  senses:
    - chasser de force, contraindre
- headword: ἐκτρέχω
  rank: 5208
  partOfSpeech: verb
  senses:
    - sortir en courant
- headword: σχοινίον
  rank: 5209
  partOfSpeech: noun
  gender: neuter
  principalParts: σχοινίου
  senses:
    - corde
- headword: κωμῳδέω
  rank: 5210
  partOfSpeech: verb
  senses:
    - tourner en ridicule, railler dans une comédie
- headword: διαθερμαίνω
  rank: 5212
  partOfSpeech: verb
  senses:
    - réchauffer entièrement
- headword: ἐπάνοδος
  rank: 5214
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐπανόδου
  senses:
    - retour
    - récapitulation
- headword: προϋπάρχω
  rank: 5215
  partOfSpeech: verb
  morphology: { corpusLemma: προυπάρχω }
  senses:
    - exister auparavant
    - prendre l'initiative
- headword: ἐμπρόσθιος
  rank: 5216
  partOfSpeech: adjective
  principalParts: ἐμπρόσθιον
  senses:
    - de devant, antérieur
- headword: κάμψις
  rank: 5217
  partOfSpeech: noun
  gender: feminine
  principalParts: κάμψεως
  senses:
    - flexion, courbure
- headword: ἀπαιδευσία
  rank: 5218
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀπαιδευσίας
  senses:
    - manque d'éducation, ignorance
- headword: δωρειά
  rank: 5220
  partOfSpeech: noun
  gender: feminine
  principalParts: δωρειᾶς
  senses:
    - don, présent (forme ancienne de δωρεά)
- headword: ψεκτός
  rank: 5221
  partOfSpeech: adjective
  principalParts: ψεκτή, ψεκτόν
  senses:
    - blâmable
- headword: ὑπόμνησις
  rank: 5222
  partOfSpeech: noun
  gender: feminine
  principalParts: ὑπομνήσεως
  senses:
    - rappel, mention
- headword: πάγχυ
  rank: 5228
  partOfSpeech: adverb
  senses:
    - tout à fait
- headword: ἐπελαύνω
  rank: 5229
  partOfSpeech: verb
  senses:
    - charger, s'élancer contre
- headword: ἀνήκω
  rank: 5231
  partOfSpeech: verb
  senses:
    - parvenir jusqu'à
    - concerner, convenir
- headword: ἐπικουρέω
  rank: 5233
  partOfSpeech: verb
  senses:
    - secourir, venir en aide
- headword: φροῦδος
  rank: 5235
  partOfSpeech: adjective
  principalParts: φρούδη, φροῦδον
  senses:
    - parti, disparu
- headword: σύγγονος
  rank: 5239
  partOfSpeech: adjective
  principalParts: σύγγονον
  senses:
    - du même sang
    - frère, sœur (comme nom)
- headword: ἐπιτρίβω
  rank: 5244
  partOfSpeech: verb
  senses:
    - écraser, ruiner
- headword: ἀναζητέω
  rank: 5245
  partOfSpeech: verb
  senses:
    - rechercher, examiner
- headword: κατάρροος
  rank: 5247
  partOfSpeech: noun
  gender: masculine
  principalParts: κατάρρου
  senses:
    - écoulement, rhume
  descendants: [catarrhe]
- headword: πτύσμα
  rank: 5249
  partOfSpeech: noun
  gender: neuter
  principalParts: πτύσματος
  senses:
    - crachat
- headword: νηστεία
  rank: 5250
  partOfSpeech: noun
  gender: feminine
  principalParts: νηστείας
  senses:
    - jeûne
- headword: πάντοτε
  rank: 5253
  partOfSpeech: adverb
  senses:
    - toujours
- headword: ἐπιστητός
  rank: 5254
  partOfSpeech: adjective
  principalParts: ἐπιστητή, ἐπιστητόν
  senses:
    - connaissable, objet de science
- headword: δυσκίνητος
  rank: 5257
  partOfSpeech: adjective
  principalParts: δυσκίνητον
  senses:
    - difficile à mouvoir, lent
- headword: πρόληψις
  rank: 5258
  partOfSpeech: noun
  gender: feminine
  principalParts: προλήψεως
  senses:
    - notion préalable, anticipation
  descendants: [prolepse]
- headword: διατί
  rank: 5259
  partOfSpeech: adverb
  senses:
    - pourquoi ?
- headword: ἠμέν
  rank: 5261
  partOfSpeech: conjunction
  senses:
    - d'une part, aussi bien (suivi de ἠδέ)
- headword: τόφρα
  rank: 5263
  partOfSpeech: adverb
  senses:
    - pendant ce temps, jusque-là
- headword: αἰγίοχος
  rank: 5264
  partOfSpeech: adjective
  principalParts: αἰγίοχον
  senses:
    - qui porte l'égide (épithète de Zeus)
- headword: αἴγειος
  rank: 5266
  partOfSpeech: adjective
  principalParts: αἰγεία, αἴγειον
  senses:
    - de chèvre
- headword: ἐνάλιος
  rank: 5268
  partOfSpeech: adjective
  principalParts: ἐναλία, ἐνάλιον
  senses:
    - marin
- headword: κυκλοτερής
  rank: 5269
  partOfSpeech: adjective
  principalParts: κυκλοτερές
  senses:
    - rond, arrondi
- headword: συνελαύνω
  rank: 5270
  partOfSpeech: verb
  senses:
    - pousser ensemble, refouler
- headword: μοῦσα
  rank: 5272
  partOfSpeech: noun
  gender: feminine
  principalParts: μούσης
  senses:
    - muse
    - chant, poésie
  descendants: [muse, musée, musique]
- headword: εὔτακτος
  rank: 5273
  partOfSpeech: adjective
  principalParts: εὔτακτον
  senses:
    - bien ordonné, discipliné
- headword: σύμβολος
  rank: 5274
  partOfSpeech: noun
  gender: masculine
  principalParts: συμβόλου
  senses:
    - présage, signe
- headword: ἀνακτάομαι
  rank: 5276
  partOfSpeech: verb
  senses:
    - recouvrer, regagner
    - ranimer
- headword: εἰσδέχομαι
  rank: 5278
  partOfSpeech: verb
  senses:
    - accueillir, admettre
- headword: ἐκπληρόω
  rank: 5279
  partOfSpeech: verb
  senses:
    - remplir, compléter
    - accomplir
- headword: ἀπαρτάω
  rank: 5280
  partOfSpeech: verb
  senses:
    - suspendre
    - séparer, éloigner
- headword: πάρεργον
  rank: 5281
  partOfSpeech: noun
  gender: neuter
  principalParts: παρέργου
  senses:
    - chose accessoire, occupation secondaire
- headword: εὐτύχημα
  rank: 5282
  partOfSpeech: noun
  gender: neuter
  principalParts: εὐτυχήματος
  senses:
    - succès, coup de chance
- headword: ὑπεξέρχομαι
  rank: 5283
  partOfSpeech: verb
  senses:
    - se retirer discrètement
- headword: ἐπάλληλος
  rank: 5284
  partOfSpeech: adjective
  principalParts: ἐπάλληλον
  senses:
    - successif, continu
    - serré
- headword: παραμείγνυμι
  rank: 5286
  partOfSpeech: verb
  senses:
    - mêler à, ajouter
- headword: εὔχυμος
  rank: 5290
  partOfSpeech: adjective
  principalParts: εὔχυμον
  senses:
    - savoureux
    - qui produit de bonnes humeurs
- headword: κακοήθεια
  rank: 5294
  partOfSpeech: noun
  gender: feminine
  principalParts: κακοηθείας
  senses:
    - méchanceté, malignité
- headword: αἰδήμων
  rank: 5295
  partOfSpeech: adjective
  principalParts: αἰδῆμον
  senses:
    - pudique, réservé
- headword: ὡσανεί
  rank: 5297
  partOfSpeech: adverb
  senses:
    - comme si, pour ainsi dire
- headword: τετράχορδος
  rank: 5298
  partOfSpeech: adjective
  principalParts: τετράχορδον
  senses:
    - à quatre cordes
  descendants: [tétracorde]
- headword: ἔρανος
  rank: 5302
  partOfSpeech: noun
  gender: masculine
  principalParts: ἐράνου
  senses:
    - repas à frais communs
    - cotisation, prêt amical
- headword: φάτις
  rank: 5304
  partOfSpeech: noun
  gender: feminine
  principalParts: φάτεως
  senses:
    - rumeur, parole
    - oracle
- headword: ἀυτή
  rank: 5305
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀυτῆς
  senses:
    - cri de guerre
    - combat
- headword: ὑσμίνη
  rank: 5308
  partOfSpeech: noun
  gender: feminine
  principalParts: ὑσμίνης
  senses:
    - bataille, mêlée
- headword: ἀμφιέννυμι
  rank: 5309
  partOfSpeech: verb
  senses:
    - vêtir, revêtir
- headword: κλονέω
  rank: 5311
  partOfSpeech: verb
  senses:
    - bousculer, mettre en déroute
    - agiter
- headword: ἐποχέομαι
  rank: 5313
  partOfSpeech: verb
  senses:
    - être porté sur, chevaucher
- headword: πτέρνη
  rank: 5314
  partOfSpeech: noun
  gender: feminine
  principalParts: πτέρνης
  senses:
    - talon
- headword: ἀσύμφορος
  rank: 5315
  partOfSpeech: adjective
  principalParts: ἀσύμφορον
  senses:
    - désavantageux, nuisible
- headword: φθονερός
  rank: 5317
  partOfSpeech: adjective
  principalParts: φθονερά, φθονερόν
  senses:
    - envieux, jaloux
- headword: ὤμοι
  rank: 5318
  partOfSpeech: interjection
  senses:
    - hélas !, malheur à moi !
- headword: ἀκμαῖος
  rank: 5319
  partOfSpeech: adjective
  principalParts: ἀκμαία, ἀκμαῖον
  senses:
    - dans toute sa force, vigoureux
- headword: στεναγμός
  rank: 5320
  partOfSpeech: noun
  gender: masculine
  principalParts: στεναγμοῦ
  senses:
    - gémissement, soupir
- headword: λίψ
  rank: 5323
  partOfSpeech: noun
  gender: masculine
  principalParts: λιβός
  senses:
    - vent du sud-ouest
    - sud-ouest
- headword: ὑπεραίρω
  rank: 5324
  partOfSpeech: verb
  senses:
    - dépasser, franchir
    - élever au-dessus
- headword: ἀναμάρτητος
  rank: 5325
  partOfSpeech: adjective
  principalParts: ἀναμάρτητον
  senses:
    - sans faute, irréprochable
- headword: βασιλίς
  rank: 5327
  partOfSpeech: noun
  gender: feminine
  principalParts: βασιλίδος
  senses:
    - reine, princesse
- headword: περιβλέπω
  rank: 5329
  partOfSpeech: verb
  senses:
    - regarder autour de soi
    - admirer
- headword: καταίρω
  rank: 5330
  partOfSpeech: verb
  senses:
    - aborder, débarquer
    - s'abattre
- headword: ἀνασῴζω
  rank: 5331
  partOfSpeech: verb
  senses:
    - sauver, recouvrer
- headword: εὐγνώμων
  rank: 5332
  partOfSpeech: adjective
  principalParts: εὔγνωμον
  senses:
    - bienveillant, équitable
    - sensé
- headword: ἐνεργάζομαι
  rank: 5335
  partOfSpeech: verb
  senses:
    - produire dans, inspirer
- headword: δῆξις
  rank: 5336
  partOfSpeech: noun
  gender: feminine
  principalParts: δήξεως
  senses:
    - morsure
    - douleur mordante
- headword: στῦψις
  rank: 5337
  partOfSpeech: noun
  gender: feminine
  principalParts: στύψεως
  senses:
    - astringence, resserrement
- headword: διαπνοή
  rank: 5340
  partOfSpeech: noun
  gender: feminine
  principalParts: διαπνοῆς
  senses:
    - transpiration, évaporation
- headword: ἀποψηφίζομαι
  rank: 5341
  partOfSpeech: verb
  senses:
    - acquitter par un vote
    - rejeter par un vote
- headword: ὀνομαστί
  rank: 5342
  partOfSpeech: adverb
  senses:
    - nommément, par son nom
- headword: προθεσμία
  rank: 5344
  partOfSpeech: noun
  gender: feminine
  principalParts: προθεσμίας
  senses:
    - délai fixé, échéance
- headword: μετάληψις
  rank: 5345
  partOfSpeech: noun
  gender: feminine
  principalParts: μεταλήψεως
  senses:
    - participation
    - échange, substitution
  descendants: [métalepse]
- headword: ἀμύθητος
  rank: 5346
  partOfSpeech: adjective
  principalParts: ἀμύθητον
  senses:
    - indicible, immense
- headword: συνεκτικός
  rank: 5347
  partOfSpeech: adjective
  principalParts: συνεκτική, συνεκτικόν
  senses:
    - qui maintient ensemble
    - essentiel
- headword: ὁλοκαύτωσις
  rank: 5348
  partOfSpeech: noun
  gender: feminine
  principalParts: ὁλοκαυτώσεως
  senses:
    - sacrifice où la victime est entièrement brûlée
- headword: ἀβούλητος
  rank: 5349
  partOfSpeech: adjective
  principalParts: ἀβούλητον
  senses:
    - involontaire
    - non souhaité
- headword: ἄσιτος
  rank: 5354
  partOfSpeech: adjective
  principalParts: ἄσιτον
  senses:
    - à jeun, sans nourriture
- headword: περιστρέφω
  rank: 5355
  partOfSpeech: verb
  senses:
    - faire tourner
- headword: ἀνέλκω
  rank: 5357
  partOfSpeech: verb
  senses:
    - tirer vers le haut
    - tirer à terre (un navire)
- headword: ἀγκάλη
  rank: 5360
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀγκάλης
  senses:
    - bras replié, étreinte
- headword: σαλπίζω
  rank: 5362
  partOfSpeech: verb
  senses:
    - sonner de la trompette
- headword: οὐδαμῇ
  rank: 5363
  partOfSpeech: adverb
  senses:
    - nulle part
    - en aucune façon
- headword: οἰκήτωρ
  rank: 5365
  partOfSpeech: noun
  gender: masculine
  principalParts: οἰκήτορος
  senses:
    - habitant
    - colon
- headword: αἰκία
  rank: 5367
  partOfSpeech: noun
  gender: feminine
  principalParts: αἰκίας
  senses:
    - mauvais traitement, outrage
- headword: διαρκέω
  rank: 5370
  partOfSpeech: verb
  senses:
    - suffire
    - durer, tenir bon
- headword: ὀρρωδέω
  rank: 5371
  partOfSpeech: verb
  senses:
    - redouter, craindre
- headword: συζεύγνυμι
  rank: 5372
  partOfSpeech: verb
  senses:
    - atteler ensemble, unir
