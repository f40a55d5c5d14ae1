- headword: constitutionnalisme
  domain: constitutional
  minLevel: 5
  plain: Idée qu'il faut limiter le pouvoir par un texte suprême afin de protéger les libertés.
  licence: Doctrine, épanouie au XVIIIe siècle, qui entend limiter le pouvoir par une loi fondamentale garantissant les droits et séparant les organes de l'État.
  articles: [ddhc 16]
  contrasts: [légicentrisme]
  related: [État de droit, Constitution]
- headword: légicentrisme
  domain: constitutional
  minLevel: 5
  plain: Idée que le texte voté par le Parlement est au-dessus de tout et qu'aucun juge ne peut le contrôler.
  licence: Doctrine faisant de la loi, expression de la volonté générale, la norme suprême et incontestable. Elle a dominé la France de la Révolution à 1958.
  contrasts: [constitutionnalisme]
  related: [État légal, volonté générale]
- headword: État légal
  domain: constitutional
  minLevel: 6
  plain: Système où l'administration doit obéir aux textes du Parlement, mais où celui-ci n'est contrôlé par personne.
  licence: Système soumettant l'administration à la loi sans soumettre effectivement celle-ci à la Constitution. Carré de Malberg décrivait ainsi la Troisième République.
  contrasts: [État de droit]
  related: [légicentrisme]
- headword: assemblée constituante
  domain: constitutional
  minLevel: 4
  plain: Groupe d'élus chargé d'écrire le texte suprême d'un pays, souvent après une révolution ou une guerre.
  licence: Organe collégial, généralement élu, chargé d'élaborer une nouvelle loi fondamentale. Son projet peut être soumis au peuple, comme à deux reprises en 1946.
  related: [pouvoir constituant originaire]
- headword: pouvoir constituant originaire
  domain: constitutional
  minLevel: 5
  plain: Capacité d'écrire un tout nouveau texte suprême, par exemple après une révolution ou une indépendance.
  licence: Puissance d'établir une loi fondamentale nouvelle, lors de la naissance d'un État ou d'une rupture de régime. Elle est réputée initiale et inconditionnée.
  contrasts: [pouvoir constituant dérivé]
  related: [pouvoir constituant]
- headword: pouvoir constituant dérivé
  domain: constitutional
  minLevel: 5
  plain: Capacité de modifier le texte suprême existant, en suivant la procédure qu'il prévoit lui-même.
  licence: Compétence de réviser la loi fondamentale en vigueur, instituée par celle-ci et soumise aux conditions de forme, de temps et de fond qu'elle pose.
  articles: [const 89]
  contrasts: [pouvoir constituant originaire]
  related: [pouvoir constituant, révision constitutionnelle]
- headword: constitution rigide
  domain: constitutional
  minLevel: 5
  plain: Texte suprême d'un pays, lorsqu'il est plus difficile à modifier qu'une simple loi.
  licence: Loi fondamentale dont la révision exige un organe ou une procédure plus contraignants que ceux de la loi ordinaire, ce qui assure sa supériorité.
  contrasts: [constitution souple]
  related: [Constitution, constitution formelle]
- headword: constitution souple
  domain: constitutional
  minLevel: 5
  plain: Règles d'organisation d'un pays que le Parlement peut changer aussi facilement qu'une simple loi.
  licence: Loi fondamentale modifiable selon la procédure législative ordinaire, et donc sans supériorité formelle sur la loi, comme au Royaume-Uni.
  contrasts: [constitution rigide]
  related: [Constitution]
- headword: constitution matérielle
  domain: constitutional
  minLevel: 5
  plain: Ensemble des règles qui organisent le pouvoir dans un pays, quel que soit le texte où elles se trouvent.
  licence: Ensemble des règles définies par leur objet, à savoir la dévolution et l'exercice du pouvoir et la garantie des droits, quels que soient leur source et leur rang.
  contrasts: [constitution formelle]
  related: [Constitution]
- headword: constitution formelle
  domain: constitutional
  minLevel: 5
  plain: Ensemble des règles inscrites dans le texte suprême d'un pays, quel que soit leur sujet.
  licence: Ensemble des règles adoptées et révisables selon une procédure spéciale qui leur confère le rang le plus élevé, quel que soit leur contenu.
  contrasts: [constitution matérielle]
  related: [Constitution, constitution rigide]
- headword: coutume constitutionnelle
  domain: constitutional
  minLevel: 5
  plain: Habitude des dirigeants, suivie si longtemps qu'on la juge obligatoire alors qu'elle n'est écrite nulle part.
  licence: Règle non écrite née d'une pratique répétée des pouvoirs publics, tenue pour obligatoire. Son existence à côté d'un texte rigide, et surtout contre lui, est contestée.
  related: [coutume, Constitution]
- headword: supraconstitutionnalité
  domain: constitutional
  minLevel: 7
  plain: Idée que certains principes sont si importants que même une révision du texte suprême ne pourrait pas les supprimer.
  licence: Thèse selon laquelle certaines normes s'imposent au pouvoir de révision lui-même, sous le contrôle d'un juge. La jurisprudence française ne l'a pas consacrée.
  related: [pouvoir constituant dérivé, droit naturel]
- headword: préambule
  domain: constitutional
  minLevel: 4
  plain: Introduction placée au début d'une Constitution ou d'un traité, qui en annonce les grands principes.
  licence: Partie liminaire d'un texte, énonçant ses principes et ses buts. Celui de 1958, qui renvoie aux textes de 1789, de 1946 et de 2004, a pleine valeur constitutionnelle.
  related: [bloc de constitutionnalité]
- headword: Charte de l'environnement
  domain: constitutional
  minLevel: 3
  plain: Texte ajouté à la Constitution pour affirmer le droit de vivre dans une nature saine et le devoir de la protéger.
  licence: Texte de 2004, intégré au bloc de constitutionnalité en 2005, qui énonce des droits et devoirs écologiques. Il consacre la prévention, la réparation, la précaution et la participation.
  related: [bloc de constitutionnalité, principe de précaution]
- headword: objectif de valeur constitutionnelle
  domain: constitutional
  minLevel: 5
  plain: But jugé si important, comme protéger l'ordre public, qu'il permet à la loi de limiter certaines libertés.
  licence: Finalité dégagée de la norme suprême par le juge, qui guide le législateur et justifie des limites aux droits. Elle ne confère pas par elle-même de droit subjectif.
  acronym: OVC
  related: [bloc de constitutionnalité, accessibilité et intelligibilité de la loi]
- headword: accessibilité et intelligibilité de la loi
  domain: constitutional
  minLevel: 5
  plain: Exigence que les textes votés soient faciles à trouver et assez clairs pour être compris.
  licence: Objectif de valeur constitutionnelle, dégagé en 1999, imposant au législateur des dispositions suffisamment précises et non équivoques. Il ne peut fonder à lui seul une QPC.
  related: [objectif de valeur constitutionnelle, sécurité juridique]
- headword: principes particulièrement nécessaires à notre temps
  domain: constitutional
  minLevel: 5
  plain: Droits surtout sociaux proclamés en 1946, comme faire grève, se syndiquer ou être soigné.
  licence: Droits politiques, économiques et sociaux énumérés par le Préambule de 1946, tels l'égalité des sexes, l'asile, la grève et la protection de la santé. Ils ont valeur constitutionnelle.
  acronym: PPNT
  contrasts: [principe fondamental reconnu par les lois de la République]
  related: [bloc de constitutionnalité, droit-créance]
- headword: identité constitutionnelle
  domain: constitutional
  minLevel: 6
  plain: Noyau de principes propres à la France, que même le droit européen ne peut pas l'obliger à abandonner.
  licence: Ensemble de règles et de principes inhérents à l'ordre français, sans protection équivalente dans l'Union, qui peuvent faire obstacle à la transposition d'une directive. Cette réserve date de 2006.
  articles: [const 88-1]
  related: [primauté du droit de l'Union]
- headword: contrôle a priori
  domain: constitutional
  minLevel: 5
  plain: Vérification d'un texte faite avant qu'il ne commence à s'appliquer.
  licence: Examen de la conformité d'une norme avant son entrée en vigueur. Pour la loi, il se place entre le vote et la promulgation, sur saisine d'autorités politiques.
  articles: [const 61]
  contrasts: [contrôle a posteriori]
  related: [contrôle de constitutionnalité]
- headword: contrôle a posteriori
  domain: constitutional
  minLevel: 5
  plain: Vérification d'un texte faite alors qu'il s'applique déjà, souvent à l'occasion d'un procès.
  licence: Examen de la conformité d'une norme déjà entrée en vigueur. Pour la loi, il s'exerce depuis 2010 par la question prioritaire de constitutionnalité.
  articles: [const 61-1]
  contrasts: [contrôle a priori]
  related: [question prioritaire de constitutionnalité, contrôle de constitutionnalité]
- headword: contrôle diffus
  domain: constitutional
  minLevel: 5
  plain: Système où n'importe quel juge peut refuser d'appliquer une loi contraire à la Constitution.
  licence: Examen de la constitutionnalité des lois confié à toutes les juridictions, sous l'autorité d'une cour suprême. Il caractérise le modèle américain (Marbury contre Madison, 1803).
  contrasts: [contrôle concentré]
  related: [contrôle de constitutionnalité]
- headword: contrôle concentré
  domain: constitutional
  minLevel: 5
  plain: Système où une seule cour spéciale a le droit de déclarer une loi contraire à la Constitution.
  licence: Examen de la constitutionnalité des lois réservé à une juridiction unique et spécialisée. Il caractérise le modèle européen, conçu par Kelsen pour l'Autriche en 1920.
  contrasts: [contrôle diffus]
  related: [contrôle de constitutionnalité, Conseil constitutionnel]
- headword: réserve d'interprétation
  domain: constitutional
  minLevel: 5
  plain: Précision par laquelle le Conseil constitutionnel accepte une loi, à condition qu'elle soit comprise d'une certaine façon.
  licence: Technique déclarant une disposition conforme à la Constitution pourvu qu'elle soit lue dans le sens indiqué. Elle évite la censure et s'impose aux juges et à l'administration.
  articles: [const 62]
  related: [contrôle de constitutionnalité]
- headword: incompétence négative
  domain: constitutional
  minLevel: 6
  plain: Défaut d'une loi trop vague, qui laisse à d'autres le soin de fixer des règles que le Parlement devait poser.
  licence: Vice consistant, pour une autorité et spécialement le législateur, à rester en deçà de ses attributions. En QPC, il n'est invocable que s'il affecte un droit ou une liberté.
  articles: [const 34]
  related: [domaine de la loi]
- headword: effet cliquet
  domain: constitutional
  minLevel: 6
  plain: Idée qu'une loi peut renforcer la protection d'une liberté, mais pas revenir en arrière.
  licence: Technique n'autorisant le législateur à régir une liberté que pour la rendre plus effective. Esquissée en 1984, elle a cédé à la simple interdiction de priver de garanties légales les exigences constitutionnelles.
  related: [liberté fondamentale, principe de non-régression]
- headword: théorie de la loi-écran
  domain: constitutional
  minLevel: 5
  plain: Refus du juge d'annuler un décret contraire à la Constitution lorsqu'il ne fait qu'appliquer un texte voté par le Parlement.
  licence: Refus du juge administratif de contrôler la constitutionnalité d'un acte qui se borne à appliquer un texte législatif (CE, Arrighi, 1936). La QPC permet de contourner l'obstacle.
  variants: [écran législatif]
  related: [question prioritaire de constitutionnalité, hiérarchie des normes]
- headword: gouvernement des juges
  domain: constitutional
  minLevel: 5
  plain: Reproche fait aux tribunaux d'imposer leurs propres choix politiques à la place des élus.
  licence: Expression critique visant des juridictions qui substituent leur appréciation à celle du législateur. Édouard Lambert l'a popularisée en 1921 à propos des États-Unis.
  related: [contrôle de constitutionnalité]
- headword: opinion dissidente
  domain: constitutional
  minLevel: 5
  plain: Texte dans lequel un juge explique publiquement pourquoi il n'est pas d'accord avec la décision de ses collègues.
  licence: Exposé, joint à une décision, des raisons d'un juge minoritaire. Admise aux États-Unis et à la Cour de Strasbourg, elle est exclue en France par le secret du délibéré.
  related: [secret du délibéré]
- headword: droits de l'homme
  domain: constitutional
  minLevel: 2
  plain: Libertés et protections que possède chaque être humain, partout, simplement parce qu'il est humain.
  licence: Prérogatives tenues pour inhérentes à tout être humain, universelles et opposables au pouvoir. Issues de la philosophie du droit naturel, elles sont consacrées par des déclarations et des traités.
  synonyms: [droits humains]
  related: [liberté fondamentale, liberté publique, Déclaration des droits de l'homme et du citoyen]
- headword: liberté publique
  domain: constitutional
  minLevel: 4
  plain: Possibilité d'agir, comme se réunir ou publier, que la loi reconnaît à chacun et protège contre l'administration.
  licence: Faculté d'autodétermination reconnue et organisée par la loi, et protégée par le juge contre l'exécutif. Le législateur fixe les garanties fondamentales de son exercice.
  articles: [const 34]
  related: [liberté fondamentale, droits de l'homme]
- headword: droit-créance
  domain: constitutional
  minLevel: 5
  plain: Ce que chacun peut attendre de l'État, comme l'instruction ou les soins, et qui demande une action de sa part.
  licence: Prérogative appelant une prestation positive de la collectivité, et non sa simple abstention. Le législateur dispose d'une large marge pour la mettre en œuvre.
  related: [principes particulièrement nécessaires à notre temps, droit au logement opposable]
- headword: droit au logement opposable
  domain: constitutional
  minLevel: 4
  plain: Possibilité pour une personne sans toit convenable d'obliger l'État, au besoin devant un juge, à lui en trouver un.
  licence: Garantie, créée en 2007, permettant au demandeur reconnu prioritaire par une commission de médiation de faire enjoindre à l'État de lui procurer une habitation décente.
  acronym: DALO
  related: [droit-créance]
- headword: égalité devant la loi
  domain: constitutional
  minLevel: 2
  plain: Principe selon lequel les mêmes règles valent pour tous, sans privilège lié à l'origine, à la religion ou à la richesse.
  licence: Exigence que la règle soit la même pour tous, qu'elle protège ou qu'elle punisse. Elle admet les différences justifiées par la situation ou l'intérêt général, en rapport direct avec l'objet du texte.
  articles: [ddhc 6, const 1]
  related: [principe d'égalité]
- headword: discrimination positive
  domain: constitutional
  minLevel: 4
  plain: Avantage donné à un groupe défavorisé pour l'aider à rattraper son retard sur les autres.
  licence: Traitement préférentiel destiné à corriger une inégalité de fait. Le droit français l'admet notamment sur des critères sociaux ou territoriaux, mais non d'après l'origine ou la religion.
  articles: [const 1]
  related: [principe d'égalité, parité]
- headword: principe de fraternité
  domain: constitutional
  minLevel: 4
  plain: Règle tirée du troisième mot de la devise française, qui protège la liberté d'aider les autres par humanité.
  licence: Norme constitutionnelle tirée de la devise républicaine, dont découle la liberté d'aider autrui dans un but humanitaire, sans égard à la régularité de son séjour (Cons. const., 6 juillet 2018).
  articles: [const 2]
  related: [République]
- headword: liberté de culte
  domain: constitutional
  minLevel: 3
  plain: Droit de pratiquer sa religion, seul ou avec d'autres, par des prières et des cérémonies.
  licence: Droit de manifester sa religion par des rites, individuellement ou collectivement. La loi de 1905 le garantit sous les seules restrictions qu'exige l'ordre public.
  articles: [ddhc 10, cedh 9]
  related: [liberté de conscience, laïcité]
- headword: Concordat
  domain: constitutional
  minLevel: 4
  plain: Accord de 1801 entre Bonaparte et le pape, qui organisait la religion catholique et s'applique encore en Alsace et en Moselle.
  licence: Traité entre le Saint-Siège et un État sur le statut de l'Église. Celui de 1801, auquel la loi de 1905 a mis fin ailleurs, demeure en vigueur en Alsace-Moselle.
  related: [droit local alsacien-mosellan, laïcité]
- headword: liberté d'opinion
  domain: constitutional
  minLevel: 2
  plain: Droit de penser ce que l'on veut, sans être puni ni désavantagé pour ses idées.
  licence: Droit de ne pas être inquiété ni défavorisé en raison de ses idées politiques, philosophiques ou religieuses. Seule leur manifestation peut être limitée.
  articles: [ddhc 10]
  related: [liberté de conscience, liberté d'expression]
- headword: liberté de réunion
  domain: constitutional
  minLevel: 3
  plain: Droit de se retrouver à plusieurs, pendant un moment, pour échanger des idées sans demander d'autorisation.
  licence: Droit de tenir un rassemblement momentané et organisé, hors de la voie publique, pour débattre d'idées. Une interdiction suppose qu'aucune autre mesure ne puisse préserver l'ordre (CE, Benjamin, 1933).
  articles: [cedh 11]
  contrasts: [liberté d'association]
  related: [liberté de manifestation]
- headword: liberté de manifestation
  domain: constitutional
  minLevel: 3
  plain: Droit de défiler ou de se rassembler dans la rue pour faire entendre une opinion.
  licence: Droit d'exprimer collectivement des idées sur la voie publique. Son exercice est soumis à déclaration préalable et peut être interdit en cas de risque de troubles à l'ordre public.
  articles: [cedh 11]
  related: [liberté de réunion, liberté d'expression]
- headword: liberté de l'enseignement
  domain: constitutional
  minLevel: 4
  plain: Droit d'ouvrir une école privée et, pour les parents, d'y inscrire leurs enfants.
  licence: Droit de créer des établissements scolaires privés et de choisir entre ceux-ci et l'école publique. Il a été érigé en 1977 en principe fondamental reconnu par les lois de la République.
  related: [principe fondamental reconnu par les lois de la République]
- headword: liberté d'entreprendre
  domain: constitutional
  minLevel: 4
  plain: Droit de créer l'activité économique de son choix et de la mener comme on le souhaite.
  licence: Droit d'accéder à une activité économique et de l'exercer, de valeur constitutionnelle depuis 1982. La loi peut y apporter des limites proportionnées à un objectif d'intérêt général.
  articles: [ddhc 4]
  related: [liberté du commerce et de l'industrie, profession réglementée]
- headword: droit à la sûreté
  domain: constitutional
  minLevel: 4
  plain: Garantie de ne pas être arrêté ni emprisonné en dehors des cas prévus par la loi.
  licence: Garantie contre les arrestations et détentions arbitraires, rangée en 1789 parmi les droits naturels. Elle protège contre le pouvoir et ne se confond pas avec la sécurité.
  articles: [ddhc 2, ddhc 7, cedh 5]
  related: [liberté individuelle, habeas corpus]
- headword: habeas corpus
  kind: latin
  domain: constitutional
  minLevel: 4
  plain: Règle anglaise qui permet à toute personne arrêtée d'être vite présentée à un juge, qui peut la libérer.
  licence: Ordre d'amener un détenu devant le juge afin qu'il vérifie la légalité de sa détention. Cette procédure anglaise a été renforcée par une loi de 1679.
  related: [droit à la sûreté, liberté individuelle]
- headword: résistance à l'oppression
  domain: constitutional
  minLevel: 4
  plain: Droit de désobéir à un pouvoir devenu tyrannique et de se soulever contre lui.
  licence: Faculté de s'opposer à un pouvoir qui viole gravement les droits, proclamée naturelle et imprescriptible en 1789. Inspirée de Locke, elle n'a guère de portée contentieuse.
  articles: [ddhc 2]
  related: [droit naturel, lex injusta non est lex]
- headword: objection de conscience
  domain: constitutional
  minLevel: 4
  plain: Refus d'accomplir un devoir, surtout de porter les armes, parce qu'il heurte ses convictions profondes.
  licence: Refus d'exécuter une obligation légale, spécialement militaire, au nom de convictions morales ou religieuses. Elle n'est licite que si un texte l'admet, comme le statut adopté en 1963.
  related: [liberté de conscience, clause de conscience]
- headword: secret des correspondances
  domain: constitutional
  minLevel: 3
  plain: Interdiction d'ouvrir les lettres ou de lire les messages adressés à quelqu'un d'autre.
  licence: Protection des communications privées, postales ou électroniques, contre l'ouverture, l'interception et le détournement. Seules les atteintes prévues par la loi, judiciaires ou de renseignement, sont licites.
  articles: [pen 226-15, cedh 8]
  related: [vie privée]
- headword: inviolabilité du domicile
  domain: constitutional
  minLevel: 3
  plain: Principe selon lequel personne ne peut entrer chez quelqu'un sans son accord, sauf dans les cas prévus par la loi.
  licence: Principe constitutionnel interdisant de pénétrer dans la demeure d'une personne contre son gré hors des cas légaux. Il s'impose aux particuliers comme aux agents publics.
  articles: [pen 226-4, pen 432-8, cedh 8]
  related: [vie privée, perquisition]
- headword: secret des sources
  domain: constitutional
  minLevel: 4
  plain: Droit pour un journaliste de ne pas révéler qui lui a donné une information.
  licence: Protection de l'identité des informateurs d'un journaliste. Seul un impératif prépondérant d'intérêt public permet d'y porter atteinte, sans jamais obliger celui-ci à les révéler.
  articles: [cedh 10]
  related: [liberté de la presse]
- headword: droit de réponse
  domain: constitutional
  minLevel: 4
  plain: Possibilité pour une personne citée dans un journal d'y faire publier gratuitement sa version des faits.
  licence: Faculté pour toute personne nommée ou désignée dans un périodique d'exiger l'insertion gratuite de ses explications. Des régimes voisins existent pour l'audiovisuel et les services en ligne.
  related: [liberté de la presse, directeur de publication]
