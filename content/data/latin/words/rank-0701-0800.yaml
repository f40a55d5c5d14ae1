- headword: pello
  rank: 701
  partOfSpeech: verb
  morphology: { model: lego, perfect: pepul, supine: puls }
  child: Pousser quelqu'un pour le faire partir.
  senses:
    - text: chasser, repousser
      quotation:
        text: Nube solet pulsa candidus ire dies.
        author: Ovide
        passage: Tristes, 2.1.142
        translation: Une fois les nuages chassés, le jour s'avance d'ordinaire radieux.
    - pousser, frapper
    - émouvoir
  etymology: D'une racine indo-européenne signifiant « pousser ».
  descendants: [pousser, pouls, expulser, propulser]
  related: [impello, expello, fugo]

- headword: sicut
  rank: 702
  partOfSpeech: adverb
  morphology: { variants: [sicuti] }
  child: Comme, tout à fait pareil.
  senses:
    - comme, de même que
    - par exemple
    - pour ainsi dire
  etymology: De sic, « ainsi », et ut, « comme ».
  etymons: [sic, ut]
  related: [velut, ut, tamquam]

- headword: jacto
  rank: 703
  partOfSpeech: verb
  morphology: { model: amo }
  child: Lancer ou secouer plusieurs fois.
  senses:
    - text: lancer, jeter
      quotation:
        text: Ardentis taedas alii ad fastigia iactant.
        author: Virgile
        passage: Énéide, 9.568
        translation: D'autres lancent vers les toits des torches enflammées.
    - agiter, ballotter
    - "vanter (se jactare : se vanter)"
  etymology: Fréquentatif de jacio, « jeter ».
  etymons: [jacio]
  descendants: [jeter, jet, jactance]
  related: [jacio, agito, glorior]

- headword: incertus
  rank: 704
  partOfSpeech: adjective
  morphology: { model: bonus, comparative: incertior, superlative: incertissimus }
  child: Dont on n'est pas sûr.
  senses:
    - text: incertain, douteux
      quotation:
        text: At incertus exitus belli.
        author: Cicéron
        passage: Philippiques, 13.5
        translation: Mais l'issue de la guerre est incertaine.
    - indécis, qui ne sait pas
  etymology: De in- négatif et certus.
  etymons: [certus]
  descendants: [incertain, incertitude]
  related: [certus, dubius]

- headword: immo
  rank: 705
  partOfSpeech: adverb
  child: Mais non, c'est même le contraire !
  senses:
    - au contraire, non
    - bien plus, ou plutôt (immo vero)
  etymology: Origine incertaine.
  related: [potius, contra#1, quin]

- headword: diversus
  rank: 706
  partOfSpeech: adjective
  morphology: { model: bonus, superlative: diversissimus }
  child: Qui n'est pas pareil, ou qui part d'un autre côté.
  senses:
    - text: opposé, différent
      quotation:
        text: Duo illa bona superiora diversa sunt.
        author: Sénèque
        passage: Lettres à Lucilius, 66.37
        translation: Ces deux biens supérieurs sont différents.
    - tourné en sens contraire, éloigné
    - dispersé, chacun de son côté
  etymology: Participe de diverto, « se détourner », composé de verto.
  etymons: [verto]
  descendants: [divers, diversité, diversion]
  related: [varius, contrarius, similis]

- headword: initium
  rank: 707
  partOfSpeech: noun
  gender: neuter
  morphology: { model: templum }
  child: Le début.
  senses:
    - text: début, commencement
      quotation:
        text: Haec initia belli Alexandrini fuerunt.
        author: César
        passage: Guerre civile, 3.112.12
        translation: Tels furent les débuts de la guerre d'Alexandrie.
    - text: principes, éléments
      labels: [au pluriel]
    - text: mystères (cérémonies secrètes)
      labels: [au pluriel]
  etymology: De ineo, « entrer dans ».
  etymons: [ineo]
  descendants: [initial, initier, initiative]
  related: [principium, finis, incipio]

- headword: difficilis
  rank: 708
  partOfSpeech: adjective
  morphology: { model: fortis, comparative: difficilior, superlative: difficillimus }
  child: Difficile, qui demande des efforts.
  senses:
    - text: difficile, malaisé
      quotation:
        text: Difficile factu est, sed conabor tamen.
        author: Cicéron
        passage: La République, 1.65
        translation: C'est difficile à faire, mais j'essaierai pourtant.
    - d'humeur difficile, exigeant
  etymology: De dis-, à valeur négative, et facilis.
  etymons: [facilis]
  descendants: [difficile, difficulté]
  related: [facilis, arduus, difficultas]

- headword: tenuis
  rank: 709
  partOfSpeech: adjective
  morphology: { model: fortis, comparative: tenuior, superlative: tenuissimus }
  child: Tout fin, comme un fil.
  senses:
    - text: mince, fin
      quotation:
        text: Crusta est et quidem tenuis.
        author: Sénèque
        passage: De la providence, 6.4
        translation: C'est un simple revêtement, et encore bien mince.
    - faible, modeste, pauvre
    - subtil, délicat
  etymology: De la racine indo-européenne « étendre », celle de tendo.
  etymons: [tendo]
  descendants: [ténu, atténuer, exténuer]
  related: [levis, exiguus, tener]

- headword: repeto
  rank: 710
  partOfSpeech: verb
  morphology: { model: lego, perfect: repetiv/repeti, supine: repetit }
  child: Demander ou faire encore une fois.
  senses:
    - redemander, réclamer
    - text: regagner (un lieu)
      quotation:
        text: Ipse urbem repeto et cingor fulgentibus armis.
        author: Virgile
        passage: Énéide, 2.749
        translation: Moi, je regagne la ville et je ceins mes armes étincelantes.
    - reprendre, répéter
    - faire remonter, se rappeler
  etymology: De re-, « de nouveau », et peto.
  etymons: [peto]
  descendants: [répéter, répétition]
  related: [peto, redeo, iterum]

- headword: spargo
  rank: 711
  partOfSpeech: verb
  morphology: { model: lego, perfect: spars, supine: spars }
  child: Jeter un peu partout, comme des graines.
  senses:
    - text: répandre, éparpiller
      quotation:
        text: Sparge molam, et fragilis incende bitumine laurus.
        author: Virgile
        passage: Bucoliques, 8.82
        translation: Répands la farine et brûle dans le bitume les fragiles lauriers.
    - arroser, parsemer
  etymology: D'une racine indo-européenne signifiant « jaillir, éparpiller ».
  descendants: [épars, asperger, disperser]
  related: [fundo, semen, colligo]

- headword: antiquus
  rank: 712
  partOfSpeech: adjective
  morphology: { model: bonus, comparative: antiquior, superlative: antiquissimus }
  child: Très ancien, d'il y a longtemps.
  senses:
    - text: ancien, antique
      quotation:
        text: Forte Clazomenae prope Antiqua fuit urbs, quam petierunt naufragi.
        author: Phèdre
        passage: Fables, 4.22.17
        translation: Il se trouva que tout près était Clazomènes, ville ancienne, que gagnèrent les naufragés.
    - text: les Anciens (antiqui)
      labels: [au pluriel]
    - text: plus important, préférable
      labels: [au comparatif]
  etymology: De ante, « avant ».
  etymons: [ante]
  descendants: [antique, antiquité, antiquaire]
  related: [vetus, priscus, novus]

- headword: olim
  rank: 713
  partOfSpeech: adverb
  child: Autrefois, il y a longtemps.
  senses:
    - autrefois, jadis
    - un jour (dans l'avenir)
    - depuis longtemps
  etymology: Formé sur olle, forme ancienne de ille.
  etymons: [ille]
  related: [quondam, aliquando, nuper]

- headword: supplicium
  rank: 714
  partOfSpeech: noun
  gender: neuter
  morphology: { model: templum }
  child: Une punition très dure.
  senses:
    - text: supplice, châtiment
      quotation:
        text: Atqui maximum scelerum supplicium in ipsis est.
        author: Sénèque
        passage: Lettres à Lucilius, 87.24
        translation: Or le plus grand châtiment des crimes est en eux-mêmes.
    - supplication, offrande (aux dieux)
  etymology: De supplex, « qui plie les genoux, suppliant ».
  etymons: [supplex]
  descendants: [supplice, supplicier]
  related: [poena, supplex, cruciatus]

- headword: pondus
  rank: 715
  partOfSpeech: noun
  gender: neuter
  morphology: { model: corpus, stem: ponder }
  child: Le poids, ce qui rend une chose lourde.
  senses:
    - text: poids
      quotation:
        text: Non enim numero haec iudicantur, sed pondere.
        author: Cicéron
        passage: Des devoirs, 2.79
        translation: Car ces choses ne se jugent pas au nombre, mais au poids.
    - masse, fardeau
    - importance, autorité
  etymology: De la racine de pendo, « peser ».
  etymons: [pendo]
  descendants: [pondérer, prépondérant, impondérable]
  related: [onus, gravis, pendeo]

- headword: paene
  rank: 716
  partOfSpeech: adverb
  child: Presque.
  senses:
    - presque, pour ainsi dire
  etymology: Origine incertaine.
  descendants: [péninsule, pénombre, pénultième]
  related: [fere, prope, vix]

- headword: pariter
  rank: 717
  partOfSpeech: adverb
  child: De la même façon, ou en même temps.
  senses:
    - également, de la même manière
    - en même temps, ensemble
  etymology: Adverbe de par, « égal ».
  etymons: [par]
  related: [par, aeque, simul]

- headword: tendo
  rank: 718
  partOfSpeech: verb
  morphology: { model: lego, perfect: tetend, supine: tens/tent }
  child: Tirer sur une chose pour l'allonger.
  senses:
    - text: tendre, étendre
      quotation:
        text: Deinde, ubi res postulabat, insidias tendit.
        author: Salluste
        passage: Guerre de Jugurtha, 35
        translation: Puis, quand la situation le demandait, il tendit un piège.
    - se diriger vers, tendre à
    - camper, dresser sa tente
  etymology: De la racine indo-européenne « étendre », celle du grec τείνω.
  etymons: [τείνω]
  descendants: [tendre, tente, tension, étendre]
  related: [contendo, ostendo, teneo]

- headword: cano
  rank: 719
  partOfSpeech: verb
  morphology: { model: lego, perfect: cecin, supine: cant }
  child: Chanter.
  senses:
    - text: chanter, célébrer
      quotation:
        text: Arma virumque cano.
        author: Virgile
        passage: Énéide, 1.1
        translation: Je chante les combats et le héros.
    - jouer (d'un instrument), sonner
    - prédire
  etymology: De la racine indo-européenne « chanter ».
  descendants: [chant, chanter, cantique]
  related: [carmen, canto, cantus]

- headword: contendo
  rank: 720
  partOfSpeech: verb
  morphology: { model: lego, perfect: contend, supine: content }
  child: Faire de gros efforts pour y arriver.
  senses:
    - s'efforcer, tendre ses forces
    - text: se hâter, marcher vers
      quotation:
        text: Eodem Brutus contendit aucto navium numero.
        author: César
        passage: Guerre civile, 2.5.1
        translation: Brutus se hâte vers le même point, avec des navires plus nombreux.
    - lutter, rivaliser
    - soutenir, affirmer
  etymology: De cum, à valeur intensive, et tendo, « tendre ».
  etymons: [cum#1, tendo]
  descendants: [contentieux, contention]
  related: [tendo, certamen, conor]

- headword: magistratus
  rank: 721
  partOfSpeech: noun
  gender: masculine
  morphology: { model: manus }
  child: Un Romain élu pour diriger la cité.
  senses:
    - text: magistrat
      quotation:
        text: Calpurnius Romam ad magistratus rogandos proficiscitur.
        author: Salluste
        passage: Guerre de Jugurtha, 29
        translation: Calpurnius part pour Rome afin de faire élire les magistrats.
    - magistrature, charge publique
  etymology: De magister, « maître, chef ».
  etymons: [magister]
  descendants: [magistrat, magistrature]
  related: [consul, praetor, honor]

- headword: moneo
  rank: 722
  partOfSpeech: verb
  morphology: { model: moneo, perfect: monu, supine: monit }
  child: Prévenir quelqu'un pour qu'il fasse attention.
  senses:
    - text: avertir, prévenir
      quotation:
        text: Moneri velle ac posse secunda virtus est.
        author: Sénèque
        passage: Des bienfaits, 5.25.4
        translation: Vouloir et pouvoir être averti est une seconde vertu.
    - text: conseiller, engager à
      labels: [+ ut et le subjonctif]
    - rappeler, faire souvenir
  etymology: "De la racine men-, celle de mens : « faire penser »."
  etymons: [mens]
  descendants: [moniteur, monument, prémonition]
  related: [admoneo, hortor, memini]

- headword: furor
  rank: 723
  partOfSpeech: noun
  gender: masculine
  morphology: { model: consul, stem: furor }
  child: Une colère si forte que l'on devient comme fou.
  senses:
    - text: folie, fureur
      quotation:
        text: Ira furor brevis est.
        author: Horace
        passage: Épîtres, 1.2.62
        translation: La colère est une courte folie.
    - passion violente
    - délire (du poète, du devin)
  etymology: Du verbe furere, « être hors de soi ».
  descendants: [fureur]
  related: [ira, insania, rabies]

- headword: quanto
  rank: 724
  partOfSpeech: adverb
  child: Combien, comme dans « combien c'est plus beau ! ».
  senses:
    - combien (devant un comparatif)
    - plus… plus (quanto… tanto)
  etymology: Ablatif neutre de quantus.
  etymons: [quantus]
  related: [quantum, tantus, multo]

- headword: condicio
  rank: 725
  partOfSpeech: noun
  gender: feminine
  morphology: { model: consul, stem: condicion }
  child: Ce qu'il faut accepter pour se mettre d'accord.
  senses:
    - text: condition, clause
      quotation:
        text: Hanc unam atque extremam esse pacis condicionem.
        author: César
        passage: Guerre civile, 1.85.12
        translation: C'était là, disait-il, l'unique et dernière condition de la paix.
    - situation, sort
    - parti (pour un mariage)
  etymology: De la famille de condico, « convenir de ».
  etymons: [condico]
  descendants: [condition, conditionnel]
  related: [foedus, lex, sors]

- headword: fleo
  rank: 726
  partOfSpeech: verb
  morphology: { model: moneo, perfect: flev, supine: flet }
  child: Pleurer.
  senses:
    - text: pleurer, verser des larmes
      quotation:
        text: Aut ridenda omnia aut flenda sunt.
        author: Sénèque
        passage: De la colère, 2.10.5
        translation: Il faut rire de tout ou pleurer de tout.
    - text: déplorer, pleurer sur
      labels: [+ accusatif]
  etymology: D'une racine expressive imitant un cri.
  descendants: [faible]
  related: [lacrima, fletus, rideo]

- headword: amplus
  rank: 727
  partOfSpeech: adjective
  morphology: { model: bonus, comparative: amplior, superlative: amplissimus }
  child: Grand et large.
  senses:
    - text: vaste, ample
      quotation:
        text: Est in Nicomedensium finibus amplissimus lacus.
        author: Pline le Jeune
        passage: Lettres, 10.41.2
        translation: Il y a sur le territoire de Nicomédie un très vaste lac.
    - important, considérable, illustre
    - text: davantage (amplius)
      labels: [au comparatif]
  etymology: Origine incertaine.
  descendants: [ample, ampleur, amplifier]
  related: [magnus, ingens, angustus]

- headword: filia
  rank: 728
  partOfSpeech: noun
  gender: feminine
  morphology: { model: rosa, forms: { dative plural: filiabus/filiis, ablative plural: filiabus/filiis } }
  child: La fille, pour ses parents.
  senses:
    - text: fille
      quotation:
        text: Quidam decedens tres reliquit filias.
        author: Phèdre
        passage: Fables, 4.5.3
        translation: Un homme laissa en mourant trois filles.
  etymology: Féminin de filius, « fils ».
  etymons: [filius]
  descendants: [fille, fillette, filial]
  related: [filius, mater, puella]

- headword: opinio
  rank: 729
  partOfSpeech: noun
  gender: feminine
  morphology: { model: consul, stem: opinion }
  child: Ce que l'on croit, sans en être sûr.
  senses:
    - text: opinion, croyance
      quotation:
        text: Quaecumque autem opinio veritati repugnat, falsa est.
        author: Sénèque
        passage: Lettres à Lucilius, 76.22
        translation: Or toute opinion qui contredit la vérité est fausse.
    - "attente (praeter opinionem : contre toute attente)"
    - réputation
  etymology: De opinor, « croire, supposer ».
  etymons: [opinor]
  descendants: [opinion, opiniâtre]
  related: [sententia, fama, puto]

- headword: quondam
  rank: 730
  partOfSpeech: adverb
  child: Autrefois, un jour du passé.
  senses:
    - autrefois, jadis
    - parfois
    - text: un jour (dans l'avenir)
      labels: [poétique]
  etymology: De quom, forme ancienne de la conjonction cum, et de la particule -dam de quidam.
  etymons: [quidam]
  related: [olim, aliquando]

- headword: remitto
  rank: 731
  partOfSpeech: verb
  morphology: { model: lego, perfect: remis, supine: remiss }
  child: Renvoyer quelque chose d'où il vient.
  senses:
    - renvoyer, rendre
    - text: relâcher, détendre
      quotation:
        text: Urgent tamen et nihil remittunt.
        author: Cicéron
        passage: Des termes extrêmes des biens et des maux, 4.77
        translation: Ils pressent pourtant, et ne relâchent rien.
    - faire grâce de, pardonner
  etymology: De re-, « en arrière », et mitto, « envoyer ».
  etymons: [mitto]
  descendants: [remettre, remise, rémission]
  related: [mitto, dimitto, ignosco]

- headword: potens
  rank: 732
  partOfSpeech: adjective
  morphology: { model: ingens, stem: potent, comparative: potentior, superlative: potentissimus }
  child: Qui a beaucoup de pouvoir.
  senses:
    - text: puissant, influent
      quotation:
        text: Humiles laborant ubi potentes dissident.
        author: Phèdre
        passage: Fables, 1.30.1
        translation: Les petits souffrent quand les puissants se querellent.
    - text: maître de, capable de
      labels: [+ génitif]
  etymology: Ancien participe de la famille de possum, « pouvoir ».
  etymons: [possum]
  descendants: [potentiel, omnipotent, impotent, potentat]
  related: [potestas, potentia, validus]

- headword: plebs
  rank: 733
  partOfSpeech: noun
  gender: feminine
  morphology: { model: consul, stem: pleb, number: singular, variants: [plebes, plebei] }
  child: Les gens du peuple, à Rome.
  senses:
    - text: plèbe, plébéiens
      quotation:
        text: Dissedit plebs tota cum patribus.
        author: Sénèque
        passage: De la colère, 3.2.4
        translation: La plèbe tout entière entra en conflit avec les patriciens.
    - peuple, foule
  etymology: Peut-être de la racine « emplir », comme le grec πλῆθος, « foule ».
  etymons: [πλῆθος]
  descendants: [plèbe, plébéien, plébiscite]
  related: [populus, tribunus, vulgus]

- headword: dono
  rank: 734
  partOfSpeech: verb
  morphology: { model: amo }
  child: Offrir un cadeau.
  senses:
    - donner, faire don de
    - text: gratifier de
      labels: [+ accusatif et ablatif]
      quotation:
        text: Hoc iuvenem egregium praestanti munere donat.
        author: Virgile
        passage: Énéide, 5.361
        translation: Il gratifie l'excellent jeune homme de ce magnifique présent.
    - faire grâce de, pardonner
  etymology: De donum, « don ».
  etymons: [donum]
  descendants: [donner, pardonner, donation]
  related: [do, donum, tribuo]

- headword: sino
  rank: 735
  partOfSpeech: verb
  morphology: { model: lego, perfect: siv/si, supine: sit }
  child: Laisser quelqu'un faire ce qu'il veut.
  senses:
    - text: permettre, laisser
      quotation:
        text: Non feram, non patiar, non sinam.
        author: Cicéron
        passage: Catilinaires, 1.10
        translation: Je ne le supporterai pas, je ne le souffrirai pas, je ne le permettrai pas.
    - text: placé, situé (situs)
      labels: [au participe]
  etymology: Origine incertaine ; le sens ancien est « laisser, déposer ».
  descendants: [site]
  related: [permitto, patior, desino]

- headword: claudo
  rank: 736
  partOfSpeech: verb
  morphology: { model: lego, perfect: claus, supine: claus, variants: [cludo] }
  child: Fermer.
  senses:
    - text: fermer, clore
      quotation:
        text: Vercingetorix iubet portas claudi, ne castra nudentur.
        author: César
        passage: Guerre des Gaules, 7.70.7
        translation: Vercingétorix ordonne de fermer les portes, pour que le camp ne soit pas dégarni.
    - enfermer, encercler
    - terminer
  etymology: De la famille de clavis, « clé ».
  etymons: [clavis]
  descendants: [clore, clôture, exclure, inclure]
  related: [aperio, clavis, porta]

- headword: pauci
  rank: 737
  partOfSpeech: noun
  gender: masculine
  morphology: { model: dominus, number: plural }
  child: Seulement quelques personnes.
  senses:
    - text: peu de gens, quelques-uns
      quotation:
        text: Paucis temeritas est bono, multis malo.
        author: Phèdre
        passage: Fables, 5.4.12
        translation: La témérité profite à peu de gens, elle nuit à beaucoup.
    - les oligarques, le petit nombre
  etymology: Masculin pluriel de paucus employé comme nom.
  etymons: [paucus]
  descendants: [peu]
  related: [paucus, multi, plerique]

- headword: dives
  rank: 738
  partOfSpeech: adjective
  morphology: { model: inops, stem: divit, comparative: divitior, superlative: divitissimus, variants: [ditior, ditissimus] }
  child: Riche, qui a beaucoup d'argent.
  senses:
    - text: riche, opulent
      quotation:
        text: Docebo, quomodo fieri dives celerrime possis.
        author: Sénèque
        passage: Lettres à Lucilius, 119.1
        translation: Je t'apprendrai comment devenir riche au plus vite.
    - abondant, fertile, précieux
  etymology: Les Anciens le rattachaient à divus, « divin ».
  etymons: [divus]
  related: [divitiae, pauper, beatus]

- headword: edo
  rank: 739
  partOfSpeech: verb
  morphology: { model: lego, perfect: edid, supine: edit }
  child: Faire sortir quelque chose pour que tout le monde le connaisse.
  senses:
    - text: faire sortir, émettre
      quotation:
        text: Tunc moriens edidisse vocem hanc dicitur.
        author: Phèdre
        passage: Fables, 1.12.12
        translation: On dit qu'alors, en mourant, il émit cette parole.
    - publier, faire connaître
    - mettre au monde
    - donner (des jeux), produire
  etymology: "De ex et do : « mettre dehors »."
  etymons: [ex, do]
  descendants: [éditer, édition, inédit]
  related: [do, profero, edo#1]

- headword: frumentum
  rank: 740
  partOfSpeech: noun
  gender: neuter
  morphology: { model: templum }
  child: Le blé, qui sert à faire le pain.
  senses:
    - text: blé, grain
      quotation:
        text: Frumentum omne ad se referri iubet.
        author: César
        passage: Guerre des Gaules, 7.71.6
        translation: Il ordonne qu'on lui apporte tout le blé.
    - text: céréales, blés sur pied
      labels: [au pluriel]
  etymology: De la racine de fruor, « jouir de ».
  etymons: [fruor]
  descendants: [froment]
  related: [fructus, panis, ager]

- headword: recte
  rank: 741
  partOfSpeech: adverb
  morphology: { comparative: rectius, superlative: rectissime }
  child: Bien, sans se tromper.
  senses:
    - bien, correctement
    - avec raison, à bon droit
    - en ligne droite
  etymology: Adverbe de rectus, « droit ».
  etymons: [rectus]
  related: [rectus, bene, male]

- headword: sinus
  rank: 742
  partOfSpeech: noun
  gender: masculine
  morphology: { model: manus }
  child: Le creux que fait le pli d'un vêtement.
  senses:
    - pli, courbe
    - text: sein, poitrine
      quotation:
        text: Sic effata sinum lacrimis implevit obortis.
        author: Virgile
        passage: Énéide, 4.30
        translation: Ayant ainsi parlé, elle inonda son sein d'un flot de larmes.
    - golfe, baie
  etymology: Origine incertaine.
  descendants: [sein, sinueux, sinus, insinuer]
  related: [pectus, toga, portus]

- headword: utrum
  rank: 743
  partOfSpeech: adverb
  child: Le mot qui commence une question où il faut choisir entre deux réponses.
  senses:
    - "est-ce que (utrum… an : est-ce que… ou bien)"
    - si (dans une interrogation indirecte double)
  etymology: Neutre de uter, « lequel des deux ».
  etymons: [uter]
  related: [an, num, uter]

- headword: fingo
  rank: 744
  partOfSpeech: verb
  morphology: { model: lego, perfect: finx, supine: fict }
  child: Donner une forme avec ses mains, ou inventer une histoire.
  senses:
    - façonner, modeler
    - imaginer, inventer
    - text: feindre, simuler
      quotation:
        text: Qui poterit sanum fingere, sanus erit.
        author: Ovide
        passage: Remèdes à l'amour, 504
        translation: Qui pourra feindre d'être guéri sera guéri.
  etymology: D'une racine signifiant « pétrir l'argile », celle du grec τεῖχος, « mur ».
  etymons: [τεῖχος]
  descendants: [feindre, fiction, fictif, figure]
  related: [figura, simulo, forma]

- headword: infero
  rank: 745
  partOfSpeech: verb
  morphology: { model: fero, perfect: intul, supine: illat/inlat }
  child: Porter quelque chose à l'intérieur.
  senses:
    - "porter dans, porter contre (bellum inferre : porter la guerre)"
    - text: causer, inspirer
      quotation:
        text: Avaritia paupertatem intulit et multa concupiscendo omnia amisit.
        author: Sénèque
        passage: Lettres à Lucilius, 90.38
        translation: L'avidité a causé la pauvreté et, à force de convoiter beaucoup, elle a tout perdu.
    - attaquer (signa inferre)
  etymology: De in et fero, « porter ».
  etymons: [in, fero]
  descendants: [inférer, inférence]
  related: [fero, aufero]

- headword: haereo
  rank: 746
  partOfSpeech: verb
  morphology: { model: moneo, perfect: haes, supine: haes, passive: none }
  child: Rester collé.
  senses:
    - text: être attaché, rester fixé
      quotation:
        text: Haeret pede pes densusque viro vir.
        author: Virgile
        passage: Énéide, 10.361
        translation: Le pied s'attache au pied, et l'homme, serré, à l'homme.
    - être arrêté, être embarrassé
  etymology: Origine incertaine.
  descendants: [adhérer, hésiter, cohérent, inhérent]
  related: [maneo, teneo, pendeo]

- headword: supero
  rank: 747
  partOfSpeech: verb
  morphology: { model: amo }
  child: Être plus fort qu'un autre.
  senses:
    - vaincre, surpasser
    - text: franchir, dépasser
      quotation:
        text: Superant montis et flumina tranant.
        author: Virgile
        passage: Géorgiques, 3.270
        translation: Les juments franchissent les montagnes et traversent les fleuves à la nage.
    - être en abondance, survivre
  etymology: De superus, « qui est au-dessus ».
  etymons: [superus]
  related: [vinco, super, praesto]

- headword: defero
  rank: 748
  partOfSpeech: verb
  morphology: { model: fero, perfect: detul, supine: delat }
  child: Porter une chose ou une nouvelle à quelqu'un.
  senses:
    - porter, emporter
    - text: rapporter, annoncer
      quotation:
        text: Defertur ea res ad Caesarem.
        author: César
        passage: Guerre des Gaules, 5.25.4
        translation: On rapporte ce fait à César.
    - confier, décerner
    - "dénoncer (nomen deferre : accuser)"
  etymology: "De de et fero : « porter d'un lieu à un autre »."
  etymons: [de, fero]
  descendants: [déférer, déférence, délation]
  related: [fero, refero, nuntio]

- headword: illic
  rank: 749
  partOfSpeech: adverb
  child: Là-bas.
  senses:
    - text: là, là-bas
      labels: [sans mouvement]
    - dans ce cas-là
  etymology: Ancien locatif de ille, avec la particule -ce.
  etymons: [ille]
  related: [hic#2, ibi, illuc]

- headword: facinus
  rank: 750
  partOfSpeech: noun
  gender: neuter
  morphology: { model: corpus, stem: facinor }
  child: Une action très grave.
  senses:
    - text: crime, forfait
      quotation:
        text: Ceterum fama tanti facinoris per omnem Africam brevi diuulgatur.
        author: Salluste
        passage: Guerre de Jugurtha, 13
        translation: Du reste, le bruit d'un si grand crime se répand vite dans toute l'Afrique.
    - acte, action, exploit
  etymology: De facio, « faire ».
  etymons: [facio]
  related: [scelus, factum, crimen]

- headword: civilis
  rank: 751
  partOfSpeech: adjective
  morphology: { model: fortis, comparative: civilior }
  child: Qui concerne les habitants d'une même cité.
  senses:
    - text: civil, entre citoyens
      quotation:
        text: Grave est civilibus bellis interesse.
        author: Sénèque
        passage: De la providence, 3.14
        translation: Il est pénible de prendre part aux guerres civiles.
    - politique, public
    - affable, simple
  etymology: De civis, « citoyen ».
  etymons: [civis]
  descendants: [civil, civilisation, civilité]
  related: [civis, civitas, publicus]

- headword: aliter
  rank: 752
  partOfSpeech: adverb
  child: D'une autre façon.
  senses:
    - "autrement (aliter ac : autrement que)"
    - sinon, sans quoi
  etymology: Adverbe de alius, « autre ».
  etymons: [alius]
  related: [alius, ita, secus]

- headword: inimicus
  rank: 753
  partOfSpeech: noun
  gender: masculine
  morphology: { model: dominus }
  child: Quelqu'un qui ne t'aime pas et te veut du mal.
  senses:
    - text: ennemi (personnel), adversaire
      quotation:
        text: Securus itaque inimici minas audi.
        author: Sénèque
        passage: Lettres à Lucilius, 24.11
        translation: Écoute donc sans inquiétude les menaces de ton ennemi.
    - text: hostile, funeste
      labels: [adjectif]
  etymology: De in- négatif et amicus, « ami ».
  etymons: [amicus]
  descendants: [ennemi, inimitié]
  related: [amicus, hostis, odium]

- headword: culpa
  rank: 754
  partOfSpeech: noun
  gender: feminine
  morphology: { model: rosa }
  child: Une faute que l'on a faite.
  senses:
    - text: faute, culpabilité
      quotation:
        text: Nulla aetas vacavit a culpa.
        author: Sénèque
        passage: Lettres à Lucilius, 97.1
        translation: Aucune époque n'a été exempte de faute.
    - négligence (en droit)
  etymology: Origine incertaine.
  descendants: [coupable, culpabilité, inculper, disculper]
  related: [crimen, vitium, pecco]

- headword: intra
  rank: 755
  partOfSpeech: preposition
  child: À l'intérieur de.
  senses:
    - text: à l'intérieur de, dans
      labels: [+ accusatif]
    - text: en moins de, dans le délai de
      labels: [+ accusatif]
    - text: en deçà de
      labels: [+ accusatif]
  etymology: De la famille de in et de inter.
  etymons: [in, inter]
  descendants: [entrer, intraveineux]
  related: [extra, inter, intus]

- headword: frons
  rank: 756
  partOfSpeech: noun
  gender: feminine
  morphology: { model: civis, stem: front }
  child: Le front, au-dessus des yeux.
  senses:
    - front
    - text: air, visage
      quotation:
        text: Laetitia iuvenem, frons decet tristis senem.
        author: Sénèque
        passage: Phèdre, 453
        translation: La joie sied au jeune homme, un air sévère au vieillard.
    - devant, façade, front d'une armée
  etymology: Origine incertaine.
  descendants: [front, frontière, affronter, effronté]
  related: [vultus, tergum, caput]

- headword: occurro
  rank: 757
  partOfSpeech: verb
  morphology: { model: lego, perfect: occurr, supine: occurs, passive: impersonal }
  child: Aller à la rencontre de quelqu'un.
  senses:
    - text: aller à la rencontre de, rencontrer
      labels: [+ datif]
      quotation:
        text: Aesopo occurrit notus e vicinia.
        author: Phèdre
        passage: Fables, appendix.18.2
        translation: Il rencontra Ésope, qui le connaissait comme voisin.
    - text: s'opposer à, parer à
      labels: [+ datif]
    - se présenter, venir à l'esprit
  etymology: De ob, « au-devant », et curro, « courir ».
  etymons: [ob, curro]
  descendants: [occurrence]
  related: [curro, obvius, convenio]

- headword: divido
  rank: 758
  partOfSpeech: verb
  morphology: { model: lego, perfect: divis, supine: divis }
  child: Couper en plusieurs parts.
  senses:
    - text: diviser, partager
      quotation:
        text: Superest ut rationalem partem philosophiae dividam.
        author: Sénèque
        passage: Lettres à Lucilius, 89.17
        translation: Il me reste à diviser la partie rationnelle de la philosophie.
    - séparer
    - distribuer, répartir
  etymology: De dis- et d'une racine signifiant « séparer ».
  descendants: [diviser, division, individu, dividende]
  related: [pars, jungo, tribuo]

- headword: nudus
  rank: 759
  partOfSpeech: adjective
  morphology: { model: bonus }
  child: Tout nu, sans vêtements.
  senses:
    - text: nu, dévêtu
      quotation:
        text: Praedones adsunt, rapiunt, quod quisque extulit, Nudos relinquunt.
        author: Phèdre
        passage: Fables, 4.22.16
        translation: Des brigands surviennent, arrachent ce que chacun a sauvé et les laissent nus.
    - sans armes, sans défense
    - text: dépouillé de, dénué de
      labels: [+ ablatif]
  etymology: Adjectif indo-européen, apparenté à l'anglais naked.
  descendants: [nu, nudité, dénuder, dénué]
  related: [vestis, tego, inermis]

- headword: utilitas
  rank: 760
  partOfSpeech: noun
  gender: feminine
  morphology: { model: consul, stem: utilitat }
  child: Ce qui fait qu'une chose est utile.
  senses:
    - text: utilité, intérêt
      quotation:
        text: Utilitatis causa amicitia est quaesita.
        author: Cicéron
        passage: Des termes extrêmes des biens et des maux, 2.84
        translation: C'est par intérêt que l'on a recherché l'amitié.
    - avantage, service rendu
  etymology: De utilis, « utile ».
  etymons: [utilis]
  descendants: [utilité, utilitaire]
  related: [utilis, usus, commodum]

- headword: cornu
  rank: 761
  partOfSpeech: noun
  gender: neuter
  morphology: { model: cornu }
  child: La corne, sur la tête du taureau ou de la chèvre.
  senses:
    - text: corne
      quotation:
        text: Infestis taurus mox confodit cornibus Hostile corpus.
        author: Phèdre
        passage: Fables, 1.21.7
        translation: Bientôt le taureau, de ses cornes menaçantes, transperça le corps de son ennemi.
    - aile (d'une armée)
    - cor, trompe
    - pointe, extrémité
  etymology: Mot indo-européen, apparenté au grec κέρας et à l'anglais horn.
  etymons: [κέρας]
  descendants: [corne, cor, licorne, cornet]
  related: [taurus, acies, tuba]

- headword: permitto
  rank: 762
  partOfSpeech: verb
  morphology: { model: lego, perfect: permis, supine: permiss }
  child: Laisser faire, donner la permission.
  senses:
    - text: permettre, autoriser
      quotation:
        text: Rogo itaque permittas mihi hoc verbo uti.
        author: Sénèque
        passage: Lettres à Lucilius, 58.6
        translation: Je te prie donc de me permettre d'employer ce mot.
    - confier, remettre
    - lancer, laisser aller
  etymology: "De per et mitto : « laisser aller jusqu'au bout »."
  etymons: [per, mitto]
  descendants: [permettre, permission, permis]
  related: [sino, concedo, veto]

- headword: donum
  rank: 763
  partOfSpeech: noun
  gender: neuter
  morphology: { model: templum }
  child: Un cadeau.
  senses:
    - text: don, cadeau
      quotation:
        text: Invideo donis iam miser ipse meis.
        author: Ovide
        passage: Amours, 2.15.8
        translation: Malheureux, me voici jaloux de mes propres cadeaux.
    - offrande (aux dieux)
  etymology: De la racine de do, « donner », comme le grec δῶρον.
  etymons: [do, δῶρον]
  descendants: [don, donateur]
  related: [dono, munus, praemium]

- headword: conscribo
  rank: 764
  partOfSpeech: verb
  morphology: { model: lego, perfect: conscrips, supine: conscript }
  child: Écrire des noms sur une liste pour former une armée.
  senses:
    - enrôler, lever (des troupes)
    - text: rédiger, composer
      quotation:
        text: Illis aliqua, quae possint prodesse, conscribo.
        author: Sénèque
        passage: Lettres à Lucilius, 8.2
        translation: Je rédige pour eux des pages qui puissent leur être utiles.
    - "inscrire (patres conscripti : les sénateurs)"
  etymology: De cum, « ensemble », et scribo, « écrire ».
  etymons: [cum#1, scribo]
  descendants: [conscrit, conscription]
  related: [scribo, legio, senatus]

- headword: improbus
  rank: 765
  partOfSpeech: adjective
  morphology: { model: bonus, superlative: improbissimus, comparative: improbior, variants: [inprobus, inproba, inprobe, inprobum, inprobi, inprobo, inprobis] }
  child: Méchant et malhonnête.
  senses:
    - text: malhonnête, méchant
      quotation:
        text: Id enim fortasse quispiam improbus dixerit.
        author: Cicéron
        passage: Philippiques, 10.12
        translation: Car c'est peut-être ce que dira quelque malhonnête homme.
    - effronté, impudent
    - démesuré, acharné
  etymology: De in- négatif et probus, « honnête ».
  etymons: [probus]
  related: [probus, malus, honestus]

- headword: propero
  rank: 766
  partOfSpeech: verb
  morphology: { model: amo }
  child: Se dépêcher.
  senses:
    - text: se hâter, se dépêcher
      quotation:
        text: Propera ad me, sed ad te prius.
        author: Sénèque
        passage: Lettres à Lucilius, 35.4
        translation: Hâte-toi vers moi, mais d'abord vers toi-même.
    - text: hâter, presser
      labels: [+ accusatif]
  etymology: De properus, « rapide ».
  etymons: [properus]
  related: [festino, moror, curro]

- headword: consulatus
  rank: 767
  partOfSpeech: noun
  gender: masculine
  morphology: { model: manus }
  child: Le travail du consul, qui dirige Rome pendant un an.
  senses:
    - text: consulat (charge de consul)
      quotation:
        text: Catoni populus Romanus praeturam negavit, consulatum pernegavit.
        author: Sénèque
        passage: Des bienfaits, 5.17.2
        translation: À Caton, le peuple romain refusa la préture, et refusa obstinément le consulat.
  etymology: De consul.
  etymons: [consul]
  descendants: [consulat]
  related: [consul, magistratus, honor]

- headword: contentus
  rank: 768
  partOfSpeech: adjective
  morphology: { model: bonus }
  child: Content de ce qu'il a.
  senses:
    - text: content de, satisfait de
      labels: [+ ablatif]
      quotation:
        text: Simus igitur contenti his.
        author: Cicéron
        passage: Des termes extrêmes des biens et des maux, 5.12
        translation: Soyons donc satisfaits de cela.
  etymology: "Participe de contineo : « qui se contient, qui se borne à »."
  etymons: [contineo]
  descendants: [content, contenter, mécontent]
  related: [contineo, satis, laetus]

- headword: reus
  rank: 769
  partOfSpeech: noun
  gender: masculine
  morphology: { model: dominus }
  child: Celui que l'on accuse devant le juge.
  senses:
    - text: accusé, prévenu
      quotation:
        text: Saepe impetravit veniam confessus reus.
        author: Phèdre
        passage: Fables, 3.epilogus.22
        translation: Souvent l'accusé qui avoue a obtenu son pardon.
    - partie (dans un procès)
    - "lié par (voti reus : tenu d'accomplir un vœu)"
  etymology: Les Anciens le rattachaient à res, au sens d'« affaire en justice ».
  etymons: [res]
  related: [accuso, judex, crimen]

- headword: scilicet
  rank: 770
  partOfSpeech: adverb
  child: Bien sûr, cela va de soi.
  senses:
    - évidemment, bien entendu
    - sans doute, apparemment (avec ironie)
    - à savoir
  etymology: "De scio et licet : « il est permis de savoir »."
  etymons: [scio, licet]
  related: [videlicet, sane, nempe]

- headword: gaudium
  rank: 771
  partOfSpeech: noun
  gender: neuter
  morphology: { model: templum }
  child: La joie.
  senses:
    - text: joie, contentement
      quotation:
        text: Malo gaudia temperare, quam dolores compescere.
        author: Sénèque
        passage: De la vie heureuse, 25.3
        translation: J'aime mieux modérer des joies que réprimer des douleurs.
    - plaisir, source de joie
  etymology: De gaudeo, « se réjouir ».
  etymons: [gaudeo]
  descendants: [joie, joyeux]
  related: [gaudeo, laetitia, dolor]

- headword: porta
  rank: 772
  partOfSpeech: noun
  gender: feminine
  morphology: { model: rosa }
  child: La grande porte d'une ville.
  senses:
    - text: porte (d'une ville, d'un camp)
      quotation:
        text: Vercingetorix iubet portas claudi, ne castra nudentur.
        author: César
        passage: Guerre des Gaules, 7.70.7
        translation: Vercingétorix ordonne de fermer les portes, pour que le camp ne soit pas dégarni.
    - passage, défilé
  etymology: De la racine signifiant « traverser », celle de portus.
  etymons: [portus]
  descendants: [porte, portail, portier, portique]
  related: [janua, portus, murus]

- headword: subito
  rank: 773
  partOfSpeech: adverb
  child: Tout à coup.
  senses:
    - soudain, tout à coup
    - à l'improviste, sans préparation
  etymology: Ablatif de subitus, « soudain », participe de subeo.
  etymons: [subitus, subeo]
  descendants: [subit, subitement, soudain]
  related: [repente, statim]

- headword: veto
  rank: 774
  partOfSpeech: verb
  morphology: { model: amo, perfect: vetu, supine: vetit }
  child: Dire que c'est interdit.
  senses:
    - text: interdire, défendre
      quotation:
        text: Sed lex munera quoque accipi vetat.
        author: Pline le Jeune
        passage: Lettres, 4.9.6
        translation: Mais la loi interdit même de recevoir des cadeaux.
    - faire opposition (en parlant d'un tribun)
  etymology: Origine incertaine.
  descendants: [veto]
  related: [prohibeo, jubeo, permitto]

- headword: senectus
  rank: 775
  partOfSpeech: noun
  gender: feminine
  morphology: { model: consul, stem: senectut, number: singular }
  child: Le moment de la vie où l'on est vieux.
  senses:
    - text: vieillesse
      quotation:
        text: Ne postulantur quidem vires a senectute.
        author: Cicéron
        passage: De la vieillesse, 34
        translation: On ne demande même pas de forces à la vieillesse.
  etymology: De senex, « vieillard ».
  etymons: [senex]
  related: [senex, juventus, aetas]

- headword: portus
  rank: 776
  partOfSpeech: noun
  gender: masculine
  morphology: { model: manus, forms: { dative plural: portibus/portubus, ablative plural: portibus/portubus } }
  child: L'endroit où les bateaux sont à l'abri.
  senses:
    - text: port
      quotation:
        text: In freto viximus, moriamur in portu.
        author: Sénèque
        passage: Lettres à Lucilius, 19.2
        translation: Nous avons vécu en pleine mer, mourons au port.
    - refuge, abri
  etymology: D'un nom indo-européen du passage, comme l'anglais ford, « gué ».
  descendants: [port, portuaire, opportun]
  related: [navis, porta, litus]

- headword: desidero
  rank: 777
  partOfSpeech: verb
  morphology: { model: amo }
  child: Avoir envie de ce qui nous manque.
  senses:
    - text: désirer, réclamer
      quotation:
        text: Video plane, sed plus desidero.
        author: Cicéron
        passage: Tusculanes, 2.15
        translation: Je le vois bien, mais je désire davantage.
    - regretter (une absence)
    - perdre, déplorer la perte de
  etymology: Généralement rattaché à sidus, « astre », comme considero.
  etymons: [sidus, considero]
  descendants: [désirer, désir, desiderata]
  related: [desiderium, cupio, careo]

- headword: revoco
  rank: 778
  partOfSpeech: verb
  morphology: { model: amo }
  child: Appeler quelqu'un pour qu'il revienne.
  senses:
    - rappeler, faire revenir
    - text: ramener à, rapporter à
      quotation:
        text: Omnia itaque ad rationem revocanda sunt.
        author: Sénèque
        passage: Lettres à Lucilius, 99.18
        translation: Il faut donc tout ramener à la raison.
    - text: détourner de
      labels: [+ ab et l'ablatif]
  etymology: De re-, « en arrière », et voco, « appeler ».
  etymons: [voco]
  descendants: [révoquer, irrévocable]
  related: [voco, reduco, repeto]

- headword: principium
  rank: 779
  partOfSpeech: noun
  gender: neuter
  morphology: { model: templum }
  child: Le tout début de quelque chose.
  senses:
    - text: commencement, début
      quotation:
        text: Nulla non res principia sua magno gradu transit.
        author: Sénèque
        passage: Des bienfaits, 3.29.4
        translation: Il n'est rien qui ne dépasse de loin ses commencements.
    - principe, fondement
    - text: premiers rangs, quartier général
      labels: [au pluriel]
  etymology: De princeps, « premier ».
  etymons: [princeps]
  descendants: [principe]
  related: [initium, princeps, origo]

- headword: tempestas
  rank: 780
  partOfSpeech: noun
  gender: feminine
  morphology: { model: consul, stem: tempestat }
  child: La tempête, avec du vent et de la pluie.
  senses:
    - text: tempête, mauvais temps
      quotation:
        text: Hic assiduae tempestates et crebra diluvia.
        author: Pline le Jeune
        passage: Lettres, 8.17.1
        translation: Ici, ce sont des tempêtes continuelles et de fréquentes inondations.
    - temps (qu'il fait)
    - époque, moment
  etymology: De tempus, « temps ».
  etymons: [tempus]
  descendants: [tempête, intempestif]
  related: [tempus, ventus, procella]

- headword: color
  rank: 781
  partOfSpeech: noun
  gender: masculine
  morphology: { model: consul, stem: color }
  child: Une couleur, comme le rouge ou le bleu.
  senses:
    - couleur
    - text: teint
      quotation:
        text: Huius quoque ferietur animus, mutabitur color.
        author: Sénèque
        passage: Lettres à Lucilius, 57.3
        translation: Son âme à lui aussi sera frappée, son teint changera.
    - apparence, ton (du style)
  etymology: "Sans doute de la racine de celo, « cacher » : ce qui recouvre."
  etymons: [celo]
  descendants: [couleur, colorier, coloris, multicolore]
  related: [albus, ater, varius]

- headword: patrius
  rank: 782
  partOfSpeech: adjective
  morphology: { model: bonus }
  child: Qui vient du père.
  senses:
    - text: paternel, du père
      quotation:
        text: Filius ante diem patrios inquirit in annos.
        author: Sénèque
        passage: De la colère, 2.9.2
        translation: Le fils s'enquiert avant l'heure du nombre des années paternelles.
    - ancestral, héréditaire
    - de la patrie, national
  etymology: De pater, « père ».
  etymons: [pater]
  descendants: [patrie]
  related: [pater, patria, paternus]

- headword: funus
  rank: 783
  partOfSpeech: noun
  gender: neuter
  morphology: { model: corpus, stem: funer }
  child: La cérémonie pour dire adieu à un mort.
  senses:
    - funérailles, enterrement
    - text: mort, meurtre
      labels: [poétique]
      quotation:
        text: Ego sum tibi funeris auctor.
        author: Ovide
        passage: Métamorphoses, 10.199
        translation: C'est moi qui suis l'auteur de ta mort.
    - text: cadavre, ruine
      labels: [poétique]
  etymology: Origine incertaine.
  descendants: [funérailles, funèbre, funeste, funéraire]
  related: [mors, sepulcrum, luctus]

- headword: cogito
  rank: 784
  partOfSpeech: verb
  morphology: { model: amo }
  child: Penser, réfléchir dans sa tête.
  senses:
    - text: penser, réfléchir
      quotation:
        text: Quicquid fieri potest, quasi futurum cogitemus.
        author: Sénèque
        passage: Lettres à Lucilius, 24.15
        translation: Pensons à tout ce qui peut arriver comme si cela devait arriver.
    - text: projeter, songer à
      labels: [+ infinitif]
  etymology: "De cum et agito : « remuer des idées »."
  etymons: [cum#1, agito]
  descendants: [cogiter, cogitation, outrecuidance]
  related: [puto, mens, cogitatio]

- headword: familia
  rank: 785
  partOfSpeech: noun
  gender: feminine
  morphology: { model: rosa, forms: { genitive singular: familiae/familias } }
  child: Tous ceux qui vivent dans la même maison.
  senses:
    - text: maisonnée, famille
      quotation:
        text: In Hispania nomen familiae renovatum est.
        author: Salluste
        passage: Guerre de Jugurtha, 10
        translation: En Espagne, le nom de la famille a retrouvé son éclat.
    - ensemble des esclaves (d'une maison)
    - troupe, école
  etymology: De famulus, « serviteur ».
  etymons: [famulus]
  descendants: [famille, familier, familial]
  related: [domus, gens, servus]

- headword: herba
  rank: 786
  partOfSpeech: noun
  gender: feminine
  morphology: { model: rosa }
  child: L'herbe verte des prés.
  senses:
    - text: herbe, gazon
      quotation:
        text: Cetera pascuntur viridis armenta per herbas.
        author: Virgile
        passage: Géorgiques, 3.162
        translation: Le reste du troupeau paît dans l'herbe verte.
    - plante (médicinale ou magique)
    - jeune pousse
  etymology: Origine incertaine.
  descendants: [herbe, herbivore, herbier]
  related: [gramen, flos, campus]

- headword: supersum
  rank: 787
  partOfSpeech: verb
  morphology: { model: sum, perfect: superfu, supine: super }
  child: Être encore là quand le reste est parti.
  senses:
    - text: rester, subsister
      quotation:
        text: Vix septem convolsae undis Euroque supersunt.
        author: Virgile
        passage: Énéide, 1.383
        translation: Il reste à peine sept navires, disloqués par les flots et par l'Eurus.
    - text: survivre à
      labels: [+ datif]
    - être en abondance, être de trop
  etymology: De super, « en plus », et sum, « être ».
  etymons: [super, sum]
  related: [desum, reliquus, maneo]

- headword: religio
  rank: 788
  partOfSpeech: noun
  gender: feminine
  morphology: { model: consul, stem: religion }
  child: Le respect que l'on a pour les dieux.
  senses:
    - text: religion, culte
      quotation:
        text: Apud Naharvalos antiquae religionis lucus ostenditur.
        author: Tacite
        passage: La Germanie, 43.4
        translation: Chez les Naharvales, on montre un bois sacré, siège d'un culte antique.
    - scrupule, crainte religieuse
    - caractère sacré
  etymology: Les Anciens hésitaient entre relegere, « reprendre avec soin », et religare, « relier ».
  descendants: [religion, religieux]
  related: [pietas, sacer, superstitio]

- headword: semel
  rank: 789
  partOfSpeech: adverb
  child: Une seule fois.
  senses:
    - une fois, une seule fois
    - une fois pour toutes
    - une fois que (ut semel, cum semel)
  etymology: De la racine signifiant « un », celle de simplex.
  etymons: [simplex]
  related: [bis, iterum, unus]

- headword: caveo
  rank: 790
  partOfSpeech: verb
  morphology: { model: moneo, perfect: cav, supine: caut }
  child: Faire attention à un danger.
  senses:
    - text: prendre garde, se garder de
      quotation:
        text: Potest fortunam cavere, qui potest ferre.
        author: Sénèque
        passage: Lettres à Lucilius, 98.7
        translation: Il peut se garder de la fortune, celui qui peut la supporter.
    - text: éviter que
      labels: [+ ne et le subjonctif]
    - text: veiller sur, garantir
      labels: [+ datif]
  etymology: D'une racine indo-européenne signifiant « remarquer ».
  descendants: [caution, précaution]
  related: [cautus, vito, timeo]

- headword: procedo
  rank: 791
  partOfSpeech: verb
  morphology: { model: lego, perfect: process, supine: process, passive: impersonal }
  child: Avancer.
  senses:
    - text: s'avancer, avancer
      quotation:
        text: Invitati praeda longius procedunt.
        author: César
        passage: Guerre des Gaules, 6.35.7
        translation: Attirés par le butin, ils s'avancent plus loin.
    - progresser, réussir
    - s'écouler (en parlant du temps)
  etymology: De pro, « en avant », et cedo, « aller ».
  etymons: [pro, cedo]
  descendants: [procéder, procession, procès, processus]
  related: [progredior, cedo, recedo]

- headword: caedo
  rank: 792
  partOfSpeech: verb
  morphology: { model: lego, perfect: cecid, supine: caes }
  child: Frapper fort pour couper ou faire tomber.
  senses:
    - text: frapper, battre
      quotation:
        text: Flagris sum caesus, verum quia dixi modo.
        author: Phèdre
        passage: Fables, appendix.15.16
        translation: J'ai été battu à coups de fouet pour avoir dit la vérité tout à l'heure.
    - couper, abattre
    - tuer, massacrer, immoler
  etymology: Origine incertaine.
  descendants: [ciseau, césure, décider, homicide]
  related: [caedes, occido, ferio]

- headword: divitiae
  rank: 793
  partOfSpeech: noun
  gender: feminine
  morphology: { model: rosa, number: plural }
  child: Les richesses, les trésors.
  senses:
    - text: richesses, fortune
      quotation:
        text: Homo doctus in se semper divitias habet.
        author: Phèdre
        passage: Fables, 4.22.1
        translation: L'homme instruit a toujours ses richesses en lui-même.
  etymology: De dives, « riche ».
  etymons: [dives]
  related: [dives, pecunia, paupertas]

- headword: cibus
  rank: 794
  partOfSpeech: noun
  gender: masculine
  morphology: { model: dominus }
  child: Ce que l'on mange.
  senses:
    - text: nourriture, aliment
      quotation:
        text: Aut quo cibo fecisti tantum corporis?
        author: Phèdre
        passage: Fables, 3.7.5
        translation: Ou avec quelle nourriture t'es-tu fait un tel embonpoint ?
    - repas
  etymology: Origine incertaine.
  related: [cena, panis, fames]

- headword: mora
  rank: 795
  partOfSpeech: noun
  gender: feminine
  morphology: { model: rosa }
  child: Le retard, quand il faut attendre.
  senses:
    - text: "retard, délai (sine mora : sans délai)"
      quotation:
        text: Recepto Caesar Orico nulla interposita mora Apolloniam proficiscitur.
        author: César
        passage: Guerre civile, 3.12.1
        translation: Après avoir pris Oricum, César part sans aucun délai pour Apollonie.
    - obstacle, empêchement
  etymology: D'une racine signifiant « tarder », connue aussi en celtique.
  descendants: [moratoire, demeure]
  related: [moror, statim, tardus]

- headword: humus
  rank: 796
  partOfSpeech: noun
  gender: feminine
  morphology: { model: dominus, number: singular }
  child: La terre, le sol où poussent les plantes.
  senses:
    - sol, terre
    - text: à terre, par terre (humi)
      labels: [au locatif]
      quotation:
        text: Sternitur exanimisque tremens procumbit humi bos.
        author: Virgile
        passage: Énéide, 5.481
        translation: Le bœuf s'abat et, sans vie, tombe à terre en frémissant.
  etymology: Du nom indo-européen de la terre, celui du grec χθών. Le nom homo en dérive aussi.
  etymons: [χθών, homo]
  descendants: [humus, humble, inhumer, exhumer]
  related: [terra, tellus, humilis]

- headword: lateo
  rank: 797
  partOfSpeech: verb
  morphology: { model: moneo, perfect: latu, passive: none }
  child: Être caché.
  senses:
    - text: être caché, se cacher
      quotation:
        text: Involuta veritas in alto latet.
        author: Sénèque
        passage: Des bienfaits, 7.1.5
        translation: La vérité se cache, enveloppée, dans les profondeurs.
    - être ignoré de, échapper à
  etymology: Apparenté au grec λανθάνω, « passer inaperçu ».
  etymons: [λανθάνω]
  descendants: [latent, latence]
  related: [pateo, latebra, tego]

- headword: gigno
  rank: 798
  partOfSpeech: verb
  morphology: { model: lego, perfect: genu, supine: genit }
  child: Donner la vie à un enfant.
  senses:
    - text: engendrer, mettre au monde
      quotation:
        text: Sciebam me genuisse mortalem.
        author: Cicéron
        passage: Tusculanes, 3.30
        translation: Je savais que j'avais engendré un mortel.
    - produire, causer
    - text: naître
      labels: [au passif]
  etymology: Présent à redoublement de la racine gen-, « naître », comme le grec γίγνομαι.
  etymons: [γίγνομαι]
  descendants: [géniteur, progéniture, génital]
  related: [genus, gens, nascor]

- headword: argentum
  rank: 799
  partOfSpeech: noun
  gender: neuter
  morphology: { model: templum, number: singular }
  child: L'argent, un métal blanc et brillant.
  senses:
    - text: argent (métal)
      quotation:
        text: Vilius argentum est auro, virtutibus aurum.
        author: Horace
        passage: Épîtres, 1.1.52
        translation: L'argent vaut moins que l'or, l'or moins que les vertus.
    - argenterie
    - monnaie
  etymology: D'une racine signifiant « brillant », celle du grec ἄργυρος.
  etymons: [ἄργυρος]
  descendants: [argent, argenterie, argenté]
  related: [aurum, aes, pecunia]

- headword: liber
  homograph: 2
  rank: 800
  partOfSpeech: noun
  gender: masculine
  morphology: { model: ager, stem: libr }
  child: Un livre, que les Romains lisaient en le déroulant.
  senses:
    - text: livre, ouvrage
      quotation:
        text: Quattuor milia librorum Didymus grammaticus scripsit.
        author: Sénèque
        passage: Lettres à Lucilius, 88.37
        translation: Le grammairien Didyme a écrit quatre mille livres.
    - registre, recueil
    - écorce intérieure (d'un arbre)
  etymology: D'abord la pellicule située sous l'écorce, sur laquelle on écrivait.
  descendants: [livre, librairie, libraire, livret]
  related: [libellus, littera, scribo]
